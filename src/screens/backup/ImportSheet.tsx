import Archive from 'lucide-react-native/icons/archive';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Replace from 'lucide-react-native/icons/replace';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import type { ImportMode } from '../../actions/backup/importArchive';
import type { InspectedArchive } from '../../actions/backup/inspectArchive';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { joinParts } from '../../components/lists/describeDocument';
import type { CloseOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { useLocalTime } from '../../hooks/useLocalTime';
import { formatFileSize } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';

export function ImportSheet({
  summary,
  close,
}: Pick<InspectedArchive, 'summary'> & { close: CloseOverlay<ImportMode> }): ReactNode {
  const { t, formatDate } = useLocale();
  const { getLocalDate } = useLocalTime();
  const { documentCount, exportedAt, bytes, addedCount, updatedCount, existingCount } = summary;
  // On a phone without documents, Replace all loses nothing and restores the settings too.
  const [mode, setMode] = useState<ImportMode>(existingCount === 0 ? 'replace' : 'merge');
  const [isConfirming, setIsConfirming] = useState(false);
  const needsConfirmation = mode === 'replace' && existingCount > 0;

  if (isConfirming) {
    return (
      <Sheet
        align="center"
        icon={TriangleAlert}
        tone="danger"
        title={t('backup.import.confirmTitle')}
        message={t('backup.import.confirmMessage', { count: existingCount })}
        onDismiss={close}
      >
        <Button
          variant="destructive"
          label={t('backup.import.replace')}
          onPress={() => close('replace')}
        />
        {/* Under the finger that pressed Import, so that a double tap deletes nothing. */}
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => setIsConfirming(false)}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={close} />
      </Sheet>
    );
  }
  return (
    <Sheet
      align="center"
      icon={Archive}
      tone="link"
      title={t('common.documents', { count: documentCount })}
      message={joinParts(
        t('backup.import.exported', { date: formatDate(getLocalDate(exportedAt), 'long') }),
        formatFileSize(t, bytes),
      )}
      onDismiss={close}
    >
      <RowGroup inset="tile">
        <ChoiceRow
          icon={GitMerge}
          tone="link"
          title={t('backup.import.merge')}
          subtitle={t('backup.import.mergeHint', { added: addedCount, updated: updatedCount })}
          isChecked={mode === 'merge'}
          onPress={() => setMode('merge')}
        />
        <ChoiceRow
          icon={Replace}
          tone={existingCount > 0 ? 'danger' : 'success'}
          title={t('backup.import.replace')}
          subtitle={
            existingCount > 0
              ? t('backup.import.replaceHint', { count: existingCount })
              : t('backup.import.restoreHint')
          }
          isChecked={mode === 'replace'}
          onPress={() => setMode('replace')}
        />
      </RowGroup>
      <Button
        label={t('backup.import.action')}
        onPress={() => (needsConfirmation ? setIsConfirming(true) : close(mode))}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={close} />
    </Sheet>
  );
}
