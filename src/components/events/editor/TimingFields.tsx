import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ItemError } from '@/components/ui/ItemError';
import { Separator, Surface } from '@/components/ui/Surface';
import { SwitchItem } from '@/components/ui/SwitchItem';
import type { TimedTiming } from '@/domain/calendarEvent';
import {
  endsAfterStart,
  setEndDate,
  setEndTime,
  setStartDate,
  setStartTime,
  toggleAllDay,
} from '@/domain/events/eventTimingEdit';
import { toLocalDate } from '@/domain/localDate';
import { getMinuteOfDay } from '@/domain/time';
import type { CalendarRole } from '@/domain/visibleEvent';

import { CostRow } from './CostRow';
import { DateTimeRow } from './DateTimeRow';
import type { EventFormControl } from './useEventForm';

interface TimingFieldsProps {
  control: EventFormControl;
  role: CalendarRole;
  /** Neither platform can safely switch an occurrence of a series between all-day and timed. */
  isAllDayLocked: boolean;
}

export function TimingFields({ control, role, isAllDayLocked }: TimingFieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'timing', rules: { deps: 'repeat' } });
  const { value: timing, onChange } = field;
  const [previousTiming, setPreviousTiming] = useState<TimedTiming | null>(null);
  const timedTiming = timing.isAllDay ? undefined : timing;

  function handleAllDayChange(): void {
    if (timedTiming && endsAfterStart(timedTiming)) setPreviousTiming(timedTiming);
    onChange(toggleAllDay(timing, previousTiming));
  }

  return (
    <Surface>
      <SwitchItem
        title="All day"
        subtitle={isAllDayLocked ? 'Fixed for a repeating event' : undefined}
        isOn={timing.isAllDay}
        isDisabled={isAllDayLocked}
        onChange={handleAllDayChange}
      />
      <Separator />
      <DateTimeRow
        title="Starts"
        name="Start"
        date={timing.isAllDay ? timing.firstDate : toLocalDate(timing.startMs)}
        onDateChange={(date) => onChange(setStartDate(timing, date))}
        time={
          timedTiming && {
            minuteOfDay: getMinuteOfDay(timedTiming.startMs),
            onChange: (minuteOfDay) => onChange(setStartTime(timedTiming, minuteOfDay)),
          }
        }
      />
      <Separator />
      <DateTimeRow
        title="Ends"
        name="End"
        date={timing.isAllDay ? timing.lastDate : toLocalDate(timing.endMs)}
        onDateChange={(date) => onChange(setEndDate(timing, date))}
        time={
          timedTiming && {
            minuteOfDay: getMinuteOfDay(timedTiming.endMs),
            onChange: (minuteOfDay) => onChange(setEndTime(timedTiming, minuteOfDay)),
          }
        }
      />
      <ItemError message={fieldState.error?.message} />
      {endsAfterStart(timing) && <CostRow timing={timing} role={role} />}
    </Surface>
  );
}
