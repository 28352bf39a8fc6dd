import type { ReactNode } from 'react';

import { DARK_THEME } from '../../theme/colors';
import { ThemeContext } from '../../theme/useTheme';
import { Screen } from './Screen';

/** A screen around a camera or a page, which is dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeContext value={DARK_THEME}>
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}
