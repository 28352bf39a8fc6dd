import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { joinParts } from '../../components/lists/describeDocument';
import { Row } from '../../components/Row';
import { useSettings } from '../../hooks/appState';
import { useDocumentCount } from '../../hooks/listQueries';
import { useLocalTime } from '../../hooks/useLocalTime';
import { useLocale } from '../../i18n/useLocale';

export function BackupStatusRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useLocale();
  const { getAge } = useLocalTime();
  const { backupMode, backupDirectoryName, lastBackupAt, hasBackupFailed } = useSettings();
  const documentCount = useDocumentCount();
  const age = lastBackupAt && getAge(lastBackupAt);
  const title = age ? t(`backup.age.${age.key}`, { count: age.count }) : t('backup.age.never');

  if (hasBackupFailed) {
    return (
      <Row
        icon={TriangleAlert}
        tone="warning"
        title={t('backup.failedTitle')}
        subtitle={age ? t(`backup.lastSuccess.${age.key}`, { count: age.count }) : title}
        onPress={onPress}
      />
    );
  }
  return (
    <Row
      icon={age ? CircleCheck : Archive}
      tone={age ? 'success' : 'neutral'}
      title={title}
      subtitle={joinParts(
        t(`backup.mode.${backupMode}`),
        t('common.documents', { count: documentCount }),
        backupMode === 'manual' ? null : backupDirectoryName,
      )}
      onPress={onPress}
    />
  );
}
