import { useState, type ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Separator } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { createThemedStyles } from '@/components/ui/theme';
import { radii, spacing } from '@/constants/tokens';
import type { EventTiming } from '@/domain/calendarEvent';
import { ENDLESS_ALL_DAY_MESSAGE, getRepeatLastDate, type RepeatValues } from '@/domain/events/repeatForm';

import { DateTimeRow } from './DateTimeRow';

interface RepeatEndFieldsProps {
  repeat: RepeatValues;
  timing: EventTiming;
  isEndRequired: boolean;
  onChange: (changes: Partial<RepeatValues>) => void;
}

const END_OPTIONS: SheetOption<RepeatValues['endType']>[] = [
  { value: 'never', title: 'Never' },
  { value: 'date', title: 'On a date' },
  { value: 'count', title: 'After a count' },
];

const COUNT_FIELD_WIDTH = 88;
const COUNT_FIELD_HEIGHT = 40;

export function RepeatEndFields({
  repeat,
  timing,
  isEndRequired,
  onChange,
}: RepeatEndFieldsProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Separator />
      <ListItem
        title="End repeat"
        icon="flag-outline"
        value={END_OPTIONS.find(({ value }) => value === repeat.endType)?.title}
        onPress={() => setIsOpen(true)}
      />
      {repeat.endType !== 'never' && <Separator />}
      {repeat.endType === 'date' && (
        <DateTimeRow
          title="Last date"
          name="Last"
          date={getRepeatLastDate(repeat, timing)}
          onDateChange={(lastDate) => onChange({ lastDate })}
        />
      )}
      {repeat.endType === 'count' && (
        <ListItem
          title="Number of events"
          trailing={
            <TextField
              label="Number of events"
              inputMode="numeric"
              selectTextOnFocus
              value={repeat.occurrenceCountText}
              onChangeText={(occurrenceCountText) => onChange({ occurrenceCountText })}
              containerStyle={styles.countField}
              style={styles.countInput}
            />
          }
        />
      )}
      {isOpen && (
        <OptionSheet
          title="End repeat"
          message={isEndRequired ? `${ENDLESS_ALL_DAY_MESSAGE}.` : undefined}
          options={END_OPTIONS.filter(({ value }) => !isEndRequired || value !== 'never')}
          value={repeat.endType}
          onChange={(endType) => onChange({ endType })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  countField: {
    width: COUNT_FIELD_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
  countInput: { minHeight: COUNT_FIELD_HEIGHT, paddingVertical: 0, textAlign: 'center' },
}));
