import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatDuration } from '@/domain/timeFormat';
import type { Total } from '@/domain/totals';
import { useDisplayedRate, useFormatters } from '@/state/display';

/** `3 h 30 min · $140.00`, or nothing for a total of no time. */
export function TotalText({ total }: { total: Total }): ReactNode {
  const { formatMoney } = useFormatters();
  const isCostShown = useDisplayedRate() !== null;
  if (total.minutes === 0) return null;
  return (
    <AppText variant="label" tone="mutedText" isTabular isScaleCapped>
      {formatDuration(total.minutes)}
      {isCostShown && ' · '}
      {isCostShown && (
        <AppText variant="label" weight="semibold" tone="cost" isTabular isScaleCapped>
          {formatMoney(total.cost)}
        </AppText>
      )}
    </AppText>
  );
}
