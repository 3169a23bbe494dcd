import { createDateFormatter, type DateFormatter } from './dateFormat';
import { createMoneyFormatter, type MoneyFormatter } from './moneyFormat';
import type { Settings } from './settings';
import { createTimeFormatter, type TimeFormatter } from './timeFormat';

export type Formatters = DateFormatter & TimeFormatter & MoneyFormatter;

export function createFormatters(
  { dateFormat, use24h, currency }: Pick<Settings, 'dateFormat' | 'use24h' | 'currency'>,
  languageTag: string,
): Formatters {
  return {
    ...createDateFormatter(dateFormat),
    ...createTimeFormatter(use24h),
    ...createMoneyFormatter(languageTag, currency),
  };
}
