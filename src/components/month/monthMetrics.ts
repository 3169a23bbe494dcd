import { useWindowDimensions } from 'react-native';

import { DAY_NUMBER_SIZES } from '@/components/calendar/DayNumber';
import {
  MAX_GRID_FONT_SCALE,
  MIN_TARGET_SIZE,
  spacing,
  textVariants,
  type TextVariant,
} from '@/constants/tokens';
import { MAX_MONTH_WEEKS } from '@/domain/settings';
import { useDensityTokens } from '@/state/display';

export interface MonthMetrics {
  weekHeight: number;
  textVariant: TextVariant;
  lineHeight: number;
  /** The distance from the top of one line to the top of the next. */
  linePitch: number;
  /** 0 when a cell shows dots instead of titles. */
  lineCount: number;
}

export const WEEK_NUMBER_WIDTH = 22;
/** The height of the date at the top of a cell. */
export const DATE_HEIGHT = DAY_NUMBER_SIZES.small + spacing.xxs;

/** The part of the view's height that six weeks take; the rest holds the weekday names and the day list. */
const MAX_GRID_FRACTION = 0.7;

const MIN_TITLE_LINE_COUNT = 2;

/** A week has the same height at every position of the divider. */
export function useMonthMetrics(viewHeight: number): MonthMetrics {
  const { monthCellText, monthCellGap } = useDensityTokens();
  const { fontScale } = useWindowDimensions();
  const maxWeekHeight = Math.floor((viewHeight * MAX_GRID_FRACTION) / MAX_MONTH_WEEKS);
  const lineHeight = Math.ceil(textVariants[monthCellText].lineHeight * Math.max(1, fontScale));
  const linePitch = lineHeight + monthCellGap;
  const fittingLineCount = Math.floor((maxWeekHeight - DATE_HEIGHT) / linePitch);
  const hasTitles = fontScale <= MAX_GRID_FONT_SCALE && fittingLineCount >= MIN_TITLE_LINE_COUNT;
  return {
    // Dots need little room, and the day list gains the rest.
    weekHeight: hasTitles ? maxWeekHeight : Math.min(maxWeekHeight, MIN_TARGET_SIZE),
    textVariant: monthCellText,
    lineHeight,
    linePitch,
    lineCount: hasTitles ? fittingLineCount : 0,
  };
}
