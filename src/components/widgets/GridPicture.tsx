import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles, useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import { DAYS_PER_WEEK } from '@/domain/time';
import type { WidgetDay, WidgetGrid, WidgetSegment } from '@/domain/widgets/widgetSnapshot';

const DAY_LABEL_SIZE = 17;
const LINE_HEIGHT = 12;
const STRIPE_WIDTH = 2;

function GridText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText variant="grid" numberOfLines={1} allowFontScaling={false} {...props} />;
}

function DayLabel({ day, isToday }: { day: WidgetDay; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const tone = day.isMuted ? 'mutedText' : 'text';
  return (
    <View style={styles.cell}>
      <View style={[styles.dayLabel, isToday && styles.today]}>
        <GridText weight={day.isMuted ? 'regular' : 'semibold'} tone={isToday ? 'onAccent' : tone}>
          {day.label}
        </GridText>
      </View>
      <GridText tone="mutedText" style={styles.overflow}>
        {day.overflowLabel}
      </GridText>
    </View>
  );
}

function Segment({ segment }: { segment: WidgetSegment }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const span = { width: `${(100 * segment.dayCount) / DAYS_PER_WEEK}%` } as const;
  if (segment.kind === 'gap') return <View style={span} />;

  const { solid, onSolid } = getEventPalette(segment.color, colors);
  return (
    <View style={span}>
      {segment.kind === 'bar' ? (
        <View style={[styles.bar, { backgroundColor: solid }]}>
          <GridText weight="semibold" color={onSolid}>
            {segment.title}
          </GridText>
        </View>
      ) : (
        <View style={[styles.stripe, { borderLeftColor: solid }]}>
          <GridText>{segment.title}</GridText>
        </View>
      )}
    </View>
  );
}

export function GridPicture({ grid, today }: { grid: WidgetGrid; today: LocalDate }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        {grid.weekdayLabels.map((label) => (
          <View key={label} style={styles.cell}>
            <GridText tone="mutedText">{label}</GridText>
          </View>
        ))}
      </View>
      {grid.weeks.map(({ days, lines }, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          <View style={styles.row}>
            {days.map((day) => (
              <DayLabel key={day.date} day={day} isToday={day.date === today} />
            ))}
          </View>
          {lines.map((segments, lineIndex) => (
            <View key={lineIndex} style={styles.line}>
              {segments.map((segment, segmentIndex) => (
                <Segment key={segmentIndex} segment={segment} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  week: {
    gap: spacing.xxs,
    paddingTop: spacing.xxs,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.gridLine,
  },
  dayLabel: { width: DAY_LABEL_SIZE, height: DAY_LABEL_SIZE, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: radii.full, backgroundColor: colors.accent },
  overflow: { position: 'absolute', right: 0 },
  line: { flexDirection: 'row', height: LINE_HEIGHT },
  bar: { marginRight: spacing.xxs, paddingHorizontal: spacing.xs, borderRadius: radii.xs },
  stripe: { paddingLeft: spacing.xxs, borderLeftWidth: STRIPE_WIDTH },
}));
