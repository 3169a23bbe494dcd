import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateSheet } from '@/components/ui/DateTimeSheet';
import { ListItem } from '@/components/ui/ListItem';
import type { LocalDate } from '@/domain/localDate';
import { getNearbyDayName } from '@/domain/todos/todoLabels';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';

import { ClearableItem } from './ClearableItem';
import type { TodoFieldProps } from './todoControl';

function useDateLabel(): (date: LocalDate) => string {
  const today = useToday();
  const { formatDate } = useFormatters();
  return (date) => getNearbyDayName(date, today) ?? formatDate(date);
}

export function StartDateField({ control }: TodoFieldProps): ReactNode {
  const getDateLabel = useDateLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'startDate' }).field;
  return (
    <>
      <ListItem
        title="Starts"
        icon="calendar-clear-outline"
        value={getDateLabel(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet title="Starts" value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function DueDateField({ control }: TodoFieldProps): ReactNode {
  const today = useToday();
  const getDateLabel = useDateLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'dueDate' }).field;
  const { onChange: setStartDate } = useController({ control, name: 'startDate' }).field;

  function chooseDate(date: LocalDate): void {
    onChange(date);
    // A recurrence that is chosen next starts on this date.
    setStartDate(date);
  }

  return (
    <>
      <ClearableItem
        title="Due date"
        icon="calendar-clear-outline"
        value={value && getDateLabel(value)}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && (
        <DateSheet
          title="Due date"
          value={value ?? today}
          onChange={chooseDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
