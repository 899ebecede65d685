import type { ReactNode } from 'react';
import type { MD3Theme } from 'react-native-paper';
import type { Colors } from '@/assets/theme';

import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { darkColors, fontFamilies, lightColors } from '@/assets/theme';

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium } }),
    colors: {
      ...base.colors,
      backdrop: colors.backdrop,
      background: colors.background,
      error: colors.error,
      errorContainer: colors.errorContainer,
      onPrimary: colors.onPrimary,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      primary: colors.primary,
      surface: colors.surface,
      surfaceVariant: colors.surfaceRaised,
    },
  };
}

const DARK_THEME = createPaperTheme(MD3DarkTheme, darkColors);
const LIGHT_THEME = createPaperTheme(MD3LightTheme, lightColors);

interface Props {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
