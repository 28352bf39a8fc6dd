import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { DARK_THEME } from '../../theme/colors';
import { ThemeContext } from '../../theme/useTheme';
import { Screen } from './Screen';

/** A screen around a camera or a page, which is dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}
