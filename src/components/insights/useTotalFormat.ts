import { formatDuration, formatShortDuration } from '@/domain/timeFormat';
import type { Total } from '@/domain/totals';
import { useDisplayedRate, useFormatters } from '@/state/display';

interface TotalFormat {
  showsCost: boolean;
  /** The amount, or the hours when no amount may appear. */
  formatFigure: (total: Total) => string;
  formatShortFigure: (total: Total) => string;
  /** `2 h, $80.00`, or the hours alone. */
  describeTotal: (total: Total) => string;
}

export function useTotalFormat(): TotalFormat {
  const showsCost = useDisplayedRate() !== null;
  const { formatMoney, formatShortMoney } = useFormatters();
  return {
    showsCost,
    formatFigure: ({ minutes, cost }) => (showsCost ? formatMoney(cost) : formatDuration(minutes)),
    formatShortFigure: ({ minutes, cost }) =>
      showsCost ? formatShortMoney(cost) : formatShortDuration(minutes),
    describeTotal: ({ minutes, cost }) =>
      showsCost ? `${formatDuration(minutes)}, ${formatMoney(cost)}` : formatDuration(minutes),
  };
}
