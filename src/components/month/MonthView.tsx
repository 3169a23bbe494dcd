import type { ReactNode } from 'react';
import { View } from 'react-native';

export function MonthView(): ReactNode {
  return <View />;
}
