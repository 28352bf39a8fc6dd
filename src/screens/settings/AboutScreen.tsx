import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileCheck from 'lucide-react-native/icons/file-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DocumentsIllustration } from '../../components/DocumentsIllustration';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Message } from '../../components/Message';
import { Row } from '../../components/Row';
import { useLocale } from '../../i18n/useLocale';
import { useServices } from '../../services/Services';

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  const { appVersion } = useServices().deviceInfo;
  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScrollContent>
        <DocumentsIllustration scale={0.6} />
        <Message
          title={t('common.appName')}
          message={t('about.version', { version: appVersion })}
        />
        <Section title={t('about.yourData')}>
          <RowGroup inset="tile">
            <Row
              icon={Lock}
              tone="success"
              title={t('about.localTitle')}
              subtitle={t('about.localMessage')}
            />
            <Row
              icon={Share}
              tone="bill"
              title={t('about.sharingTitle')}
              subtitle={t('about.sharingMessage')}
            />
            <Row
              icon={CloudUpload}
              tone="other"
              title={t('about.deviceBackupTitle')}
              subtitle={t('about.deviceBackupMessage')}
            />
          </RowGroup>
        </Section>
        <Section title={t('about.disclaimer')}>
          <RowGroup inset="tile">
            <Row
              icon={Scale}
              tone="contract"
              title={t('onboarding.independentTitle')}
              subtitle={t('onboarding.independentMessage')}
            />
            <Row
              icon={FileCheck}
              tone="warning"
              title={t('about.originalsTitle')}
              subtitle={t('about.originalsMessage')}
            />
            <Row
              icon={HeartPulse}
              tone="neutral"
              title={t('about.healthTitle')}
              subtitle={t('about.healthMessage')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
