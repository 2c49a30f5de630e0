import { useLayoutEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../hooks/useAppSelector';
import { ThemeContext } from '../hooks/useTheme';
import { selectThemeSetting } from '../store/selectors';
import type { Services } from '../utils/services';
import { darkTheme, lightTheme } from '../utils/theme';

type Props = { appearance: Services['appearance']; children: ReactNode };

/** Resolves the theme setting, and applies it to the status bar and the native controls. */
export function ThemeProvider({ appearance, children }: Props) {
  const setting = useAppSelector(selectThemeSetting);
  const deviceScheme = useColorScheme();
  const isDark = (setting === 'system' ? deviceScheme : setting) === 'dark';

  useLayoutEffect(() => {
    appearance.setTheme(setting);
  }, [appearance, setting]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
