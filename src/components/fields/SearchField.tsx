import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable, type PressHandler } from '../Touchable';
import { Input } from './Input';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Sits between a header and a list, so it brings the screen margin. */
export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={[styles.pill, styles.margins]}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <Input
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="muted"
          icon={X}
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a search field, and opens the search screen. */
export function SearchLink({
  label,
  onPress,
}: {
  label: string;
  onPress: PressHandler;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.pill}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <Text color="textSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  margins: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.xs },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1, paddingRight: SPACING.lg },
}));
