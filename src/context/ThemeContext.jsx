import {createContext, useContext} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {THEMES} from '../constants/theme';

const ThemeContext = createContext(THEMES.dark);

/** @param {{preference: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({preference, children}) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'light' ? THEMES.light : THEMES.dark;

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
