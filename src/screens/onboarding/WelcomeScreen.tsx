import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DocumentsIllustration } from '../../components/DocumentsIllustration';
import { Footer } from '../../components/layout/Footer';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useHeightClass } from '../../theme/windowSize';
import { useArchiveImport } from '../backup/useArchiveImport';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useLocale();
  const { pickAndImport } = useArchiveImport();
  const heightClass = useHeightClass();
  return (
    <Screen>
      <ScrollContent paddingBottom={0}>
        <View style={styles.content}>
          {heightClass !== 'short' && (
            <DocumentsIllustration scale={heightClass === 'tall' ? 1 : 0.55} />
          )}
          <Text
            role="heading"
            variant={heightClass === 'short' ? 'title' : 'largeTitle'}
            align="center"
          >
            {t('onboarding.headline')}
          </Text>
          <RowGroup inset="tile">
            <Row
              icon={ScanLine}
              tone="bill"
              title={t('onboarding.scanTitle')}
              subtitle={t('onboarding.scanMessage')}
            />
            <Row
              icon={Lock}
              tone="success"
              title={t('onboarding.privateTitle')}
              subtitle={t('onboarding.privateMessage')}
            />
            <Row
              icon={Scale}
              tone="contract"
              title={t('onboarding.independentTitle')}
              subtitle={t('onboarding.independentMessage')}
            />
          </RowGroup>
        </View>
      </ScrollContent>
      <Footer>
        <Button label={t('common.continue')} onPress={() => navigation.navigate('Setup')} />
        <Button variant="plain" label={t('onboarding.restore')} onPress={pickAndImport} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingVertical: SPACING.md },
});
