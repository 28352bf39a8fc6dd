import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Folder from 'lucide-react-native/icons/folder';
import History from 'lucide-react-native/icons/history';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLocale } from '../i18n/useLocale';
import { SPACING } from '../theme/metrics';
import { TEXT_PRESETS } from '../theme/typography';
import { createStyles } from '../theme/useTheme';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Upcoming: CalendarClock,
  Folders: Folder,
  History,
  Settings: Settings2,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'textSecondary';

        function selectTab(): void {
          // A second press makes the tab's own stack return to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={t(`tabs.${name}`)}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[name]} color={color} size={24} />
            <Text
              variant="micro"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={isSelected && styles.selectedLabel}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  selectedLabel: { fontFamily: TEXT_PRESETS.label.fontFamily },
}));
