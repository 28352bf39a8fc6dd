import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import type { DocumentRecord } from '../../actions/documents/loadDocumentRecord';
import { createEditDraft, createWarrantyDraft } from '../../actions/drafts/createDrafts';
import { shareDeadlines } from '../../actions/sharing/calendar';
import { shareOriginal } from '../../actions/sharing/shareOriginal';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/layout/Headers';
import { useDialogs, type Option } from '../../components/overlays/useDialogs';
import { TYPE_ICONS } from '../../components/typeIcons';
import { getTarget, isOpen } from '../../domain/documentStatus';
import { useActionContext, useToday } from '../../hooks/appState';
import { useDraftActions } from '../../hooks/useDrafts';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useLocale } from '../../i18n/useLocale';
import { describeFile } from '../pages/describeFile';

type Command = Option<() => Promise<unknown>>;

function useCommands(record: DocumentRecord): Command[] {
  const { t } = useLocale();
  const today = useToday();
  const context = useActionContext();
  const navigation = useNavigation();
  const { openReview } = useDraftActions();
  const { archiveWithUndo, confirmAndDelete } = useStatusActions();
  const { document, series } = record;
  const { id, title, type, status } = document;

  async function deleteAndLeave(): Promise<void> {
    if (await confirmAndDelete({ id, title, intervalMonths: series?.intervalMonths ?? null }))
      navigation.goBack();
  }

  const commands: (Command | false)[] = [
    isOpen(document) &&
      getTarget(document, today) !== null && {
        title: t('calendar.shareOne'),
        icon: CalendarPlus,
        tone: 'link',
        value: () => shareDeadlines(context, [document], title),
      },
    type === 'bill' && {
      title: t('detail.addWarranty'),
      subtitle: t('detail.addWarrantyHint'),
      icon: TYPE_ICONS.warranty,
      tone: 'warranty',
      value: async () => openReview(await createWarrantyDraft(context, record)),
    },
    (status === 'active' || status === 'expired') && {
      title: t('status.archive'),
      subtitle: t('detail.archiveHint'),
      icon: Archive,
      tone: 'neutral',
      value: () => archiveWithUndo(id),
    },
    { title: t('status.delete.document'), icon: Trash2, tone: 'danger', value: deleteAndLeave },
  ];
  return commands.filter((command) => command !== false);
}

export function DetailHeader({ record }: { record: DocumentRecord }): ReactNode {
  const { t } = useLocale();
  const context = useActionContext();
  const { chooseOption } = useDialogs();
  const { openReview } = useDraftActions();
  const commands = useCommands(record);
  const { document, files } = record;

  async function shareFile(): Promise<void> {
    const options = files.map((value, index) => ({
      value,
      icon: Share,
      title: describeFile(t, files, index),
    }));
    const file =
      files.length === 1 ? files[0] : await chooseOption({ title: t('detail.share'), options });
    if (file) await shareOriginal(context, file, document.title);
  }

  async function chooseCommand(): Promise<void> {
    const runCommand = await chooseOption({ title: document.title, options: commands });
    await runCommand?.();
  }

  return (
    <StackHeader>
      {files.length > 0 && (
        <IconButton icon={Share} accessibilityLabel={t('detail.share')} onPress={shareFile} />
      )}
      <IconButton
        icon={PencilLine}
        accessibilityLabel={t('detail.edit')}
        onPress={async () => openReview(await createEditDraft(context, record))}
      />
      <IconButton icon={Ellipsis} accessibilityLabel={t('detail.more')} onPress={chooseCommand} />
    </StackHeader>
  );
}
