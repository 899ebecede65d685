import { View } from 'react-native';

import { useColors } from '@/hooks/theme/useColors';

export function Divider() {
  const colors = useColors();
  return <View style={{ backgroundColor: colors.border, height: 1 }} />;
}
