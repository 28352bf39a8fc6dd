import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import type { DocumentType } from '../../domain/document';
import { useLocale } from '../../i18n/useLocale';
import { FLOATING_SHADOW, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { NEW_DOCUMENT, useCapture } from './useCapture';

export function AddButton({ manualType }: { manualType?: DocumentType }): ReactNode {
  const { t } = useLocale();
  const { openCapture } = useCapture();
  return (
    <Button
      isFitted
      icon={Plus}
      label={t('common.add')}
      onPress={() => openCapture(NEW_DOCUMENT, manualType)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.lg,
    boxShadow: FLOATING_SHADOW,
  },
});
