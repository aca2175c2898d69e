import { type Theme, THEMES } from '@Constants/Theme';
import { useDataStore } from '@Stores/dataStore';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

const ThemeContext = createContext(THEMES.dark);

export const useTheme = (): Theme => use(ThemeContext);

/** Follows the device until the user chooses, and dresses the system's bars to match. */
export function Themed({ children }: { children: ReactNode }) {
  const appearance = useDataStore((data) => data.settings.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? deviceScheme : appearance];
  const barContent = theme.scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barContent} />
      <SystemBars style={{ navigationBar: barContent }} />
      {children}
    </ThemeContext>
  );
}
