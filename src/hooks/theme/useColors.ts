import type { Colors } from '@/assets/theme';

import { useTheme } from 'react-native-paper';

import { darkColors, lightColors } from '@/assets/theme';

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
