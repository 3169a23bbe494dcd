import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { iconSizes, MAX_GRID_FONT_SCALE, radii, spacing } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import { isProgressComplete } from '@/domain/todos/todoStatus';
import { useFormatters } from '@/state/display';
import { useDayTodos } from '@/state/todos/todoHooks';

import { DayTodosSheet } from './DayTodosSheet';
import { formatTodoProgress } from './progressLabel';

interface TodoProgressChipProps {
  date: LocalDate;
  /** The width that the parent gives the chip, which decides how much of the label shows. */
  width: number;
}

const CHIP_HEIGHT = 20;
/** The mean advance of a character of the caption text. */
const CHARACTER_WIDTH = 6;
const ICON_AND_PADDING_WIDTH = iconSizes.xs + spacing.xxs + spacing.sm;

/** The progress of one date's todos, which opens them in a checkable sheet. */
export function TodoProgressChip({ date, width }: TodoProgressChipProps): ReactNode {
  const styles = useStyles();
  const { formatLongWeekdayDate } = useFormatters();
  const { progress } = useDayTodos(date);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const fitsBesideIcon = (text: string): boolean =>
    text.length * CHARACTER_WIDTH * fontScale + ICON_AND_PADDING_WIDTH <= width;
  const fullText = formatTodoProgress(progress);
  const shortText = progress.totalCount === 0 ? '–' : `${progress.doneCount}/${progress.totalCount}`;
  const text = fitsBesideIcon(fullText) ? fullText : shortText;
  const isComplete = isProgressComplete(progress);
  const tone = isComplete ? 'cost' : 'text';

  return (
    <>
      <PressTarget
        label={`${fullText}, ${formatLongWeekdayDate(date)}`}
        visualSize={CHIP_HEIGHT}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.chip, isComplete && styles.complete, text === fullText && styles.wide]}
      >
        {fitsBesideIcon(text) && (
          <Icon name={isComplete ? 'checkmark-circle' : 'checkmark-circle-outline'} size="xs" tone={tone} />
        )}
        <AppText variant="caption" tone={tone} numberOfLines={1} isScaleCapped>
          {text}
        </AppText>
      </PressTarget>
      {isSheetOpen && <DayTodosSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    height: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: colors.inset,
  },
  wide: { justifyContent: 'flex-start', paddingHorizontal: spacing.xs },
  complete: { backgroundColor: colors.costTint },
}));
