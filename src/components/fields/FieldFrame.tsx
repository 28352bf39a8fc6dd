import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { Badge, type BadgeProps } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown opposite the label. */
  badge?: BadgeProps;
  isFocused?: boolean;
  children: ReactNode;
}

function getLabelColor(hasError: boolean, isFocused: boolean): ColorName {
  if (hasError) return 'danger';
  return isFocused ? 'link' : 'textSecondary';
}

/** A label above a value, with the error under it. */
export function FieldFrame({
  label,
  error,
  badge,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = error !== undefined;
  return (
    <View style={styles.frame}>
      {isFocused && <View style={styles.focusBar} />}
      <View style={styles.labelLine}>
        <Text
          variant={hasError || isFocused ? 'captionStrong' : 'caption'}
          color={getLabelColor(hasError, isFocused)}
          style={styles.text}
        >
          {label}
        </Text>
        <View style={styles.badge}>{badge && <Badge {...badge} />}</View>
      </View>
      {children}
      {hasError && (
        <View style={styles.errorLine}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} color="danger" size={14} />
          </View>
          <Text role="alert" variant="caption" color="danger" style={styles.text}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  focusBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.link,
  },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  badge: { marginTop: -5, marginBottom: -1 },
  errorLine: { flexDirection: 'row', gap: SPACING.xs },
  errorIcon: { marginTop: 2 },
  text: { flex: 1 },
}));
