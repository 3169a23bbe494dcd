import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { ListGroup } from '@/components/ui/Surface';
import { createDateFormatter } from '@/domain/dateFormat';
import { getYearRange } from '@/domain/localDate';
import { DATE_FORMATS } from '@/domain/settings';
import { useToday } from '@/state/clock';
import { useSetting, useUpdateSettings } from '@/state/settings';

export function DateFormatList(): ReactNode {
  const selectedFormat = useSetting('dateFormat');
  const updateSettings = useUpdateSettings();
  // Unlike a date such as March 3, December 31 tells the day from the month in every format.
  const sampleDate = getYearRange(useToday()).lastDate;
  return (
    <ListGroup role="radiogroup" aria-label="Date format">
      {DATE_FORMATS.map((dateFormat) => (
        <ListItem
          key={dateFormat}
          title={createDateFormatter(dateFormat).formatDate(sampleDate)}
          role="radio"
          isChecked={dateFormat === selectedFormat}
          onPress={() => updateSettings({ dateFormat })}
        />
      ))}
    </ListGroup>
  );
}
