import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ItemError } from '@/components/ui/ItemError';
import { ListItem } from '@/components/ui/ListItem';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { describeInterval } from '@/domain/events/repeatDescription';
import { REPEAT_PRESET_NAMES, REPEAT_PRESETS, type RepeatValues } from '@/domain/events/repeatForm';
import { useServices } from '@/state/appContext';

import { RepeatEndFields } from './RepeatEndFields';
import type { EventFormControl } from './useEventForm';

interface RepeatFieldsProps {
  control: EventFormControl;
  /** Replaces the picker, for a repeat that cannot be rewritten. */
  onLockedPress?: () => void;
}

const PRESET_OPTIONS: SheetOption<RepeatValues['preset']>[] = [
  { value: 'never', title: 'Never' },
  ...REPEAT_PRESET_NAMES.map((name) => ({ value: name, title: describeInterval(REPEAT_PRESETS[name]) })),
];

export function RepeatFields({ control, onLockedPress }: RepeatFieldsProps): ReactNode {
  const { supportsEndlessAllDayRepeat } = useServices().calendarStore;
  const { field, fieldState } = useController({ control, name: 'repeat' });
  const timing = useWatch({ control, name: 'timing' });
  const [isOpen, setIsOpen] = useState(false);
  const repeat = field.value;
  const isEndRequired = timing.isAllDay && !supportsEndlessAllDayRepeat;
  const changeRepeat = (changes: Partial<RepeatValues>): void => field.onChange({ ...repeat, ...changes });

  function selectPreset(preset: RepeatValues['preset']): void {
    if (preset === repeat.preset) return;
    changeRepeat({ preset, endType: isEndRequired && repeat.endType === 'never' ? 'date' : repeat.endType });
  }

  return (
    <>
      <ListItem
        title="Repeat"
        icon="repeat-outline"
        value={PRESET_OPTIONS.find(({ value }) => value === repeat.preset)?.title ?? 'Custom'}
        onPress={onLockedPress ?? (() => setIsOpen(true))}
      />
      {repeat.preset !== 'never' && repeat.preset !== 'custom' && (
        <RepeatEndFields
          repeat={repeat}
          timing={timing}
          isEndRequired={isEndRequired}
          onChange={changeRepeat}
        />
      )}
      <ItemError message={fieldState.error?.message} />
      {isOpen && (
        <OptionSheet
          title="Repeat"
          options={PRESET_OPTIONS}
          value={repeat.preset}
          onChange={selectPreset}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
