import type { Total } from './totals';

const ZERO_TOTAL: Total = { minutes: 0, cost: 0 };

function addTotals(left: Total, right: Total): Total {
  return { minutes: left.minutes + right.minutes, cost: left.cost + right.cost };
}

export function sumTotals(totals: readonly Total[]): Total {
  return totals.reduce(addTotals, ZERO_TOTAL);
}
