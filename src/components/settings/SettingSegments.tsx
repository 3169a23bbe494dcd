import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Settings } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/state/settings';

interface SettingSegmentsProps<Key extends keyof Settings> {
  setting: Key;
  label: string;
  options: readonly { value: Settings[Key]; label: string }[];
  style?: StyleProp<ViewStyle>;
}

export function SettingSegments<Key extends keyof Settings>({
  setting,
  ...controlProps
}: SettingSegmentsProps<Key>): ReactNode {
  const value = useSetting(setting);
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      {...controlProps}
      value={value}
      onChange={(newValue) => updateSettings({ [setting]: newValue })}
    />
  );
}
