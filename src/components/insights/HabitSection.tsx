import { useState, type ReactNode } from 'react';

import { useOpenTodo } from '@/components/todos/useOpenTodo';
import { PressTarget } from '@/components/ui/PressTarget';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { useColors } from '@/components/ui/theme';
import { formatCompletionPercent, type HabitProgress } from '@/domain/insights/habitCompletion';
import { useToday } from '@/state/clock';

import { FigureLine } from './FigureLine';
import { rowStyles } from './rowStyles';
import { ShareBar } from './ShareBar';
import { FigurePair } from './TotalFigures';

const COLLAPSED_HABIT_COUNT = 5;

function HabitRow({ progress }: { progress: HabitProgress }): ReactNode {
  const { habit, doneCount, totalCount } = progress;
  const colors = useColors();
  const openTodo = useOpenTodo(useToday());
  const countText = `${doneCount} of ${totalCount}`;
  const percentText = formatCompletionPercent(progress);
  return (
    <PressTarget
      label={`${habit.title}, ${countText}, ${percentText}`}
      onPress={() => openTodo(habit.id)}
      style={[rowStyles.row, rowStyles.withShareBar]}
    >
      <FigureLine title={habit.title}>
        <FigurePair detail={countText} figure={percentText} />
      </FigureLine>
      <ShareBar share={doneCount / totalCount} color={colors.accent} />
    </PressTarget>
  );
}

export function HabitSection({ habits }: { habits: readonly HabitProgress[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (habits.length === 0) return null;

  const toggle = {
    label: isExpanded ? 'Show fewer' : `Show all ${habits.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const shownHabits = isExpanded ? habits : habits.slice(0, COLLAPSED_HABIT_COUNT);
  return (
    <>
      <SectionTitle
        title="Habit completion"
        action={habits.length > COLLAPSED_HABIT_COUNT ? toggle : undefined}
      />
      <ListGroup>
        {shownHabits.map((progress) => (
          <HabitRow key={progress.habit.id} progress={progress} />
        ))}
      </ListGroup>
    </>
  );
}
