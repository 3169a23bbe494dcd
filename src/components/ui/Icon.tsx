import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { iconSizes } from '@/constants/tokens';

import type { ColorTone } from './AppText';
import { useColors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  tone?: ColorTone;
  /** Replaces `tone`. */
  color?: string;
}

export function Icon({ name, size = 'md', tone = 'text', color }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={color ?? colors[tone]} />;
}
