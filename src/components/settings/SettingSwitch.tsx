import type { ReactNode } from 'react';

import type { ListItemProps } from '@/components/ui/ListItem';
import { SwitchItem } from '@/components/ui/SwitchItem';
import type { Settings } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/state/settings';

type BooleanSettingKey = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never;
}[keyof Settings];

interface SettingSwitchProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'icon'> {
  setting: BooleanSettingKey;
}

export function SettingSwitch({ setting, ...itemProps }: SettingSwitchProps): ReactNode {
  const isOn = useSetting(setting);
  const updateSettings = useUpdateSettings();
  return <SwitchItem {...itemProps} isOn={isOn} onChange={(value) => updateSettings({ [setting]: value })} />;
}
