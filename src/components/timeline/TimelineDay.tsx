import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH } from '@/constants/tokens';
import { MINUTES_PER_DAY } from '@/domain/time';
import { listOverlappingEvents, type DayLayout, type PositionedBlock } from '@/domain/timeline/dayLayout';
import { useToday } from '@/state/clock';
import { useSetting } from '@/state/settings';

import { CurrentTimeLine } from './CurrentTimeLine';
import { EventBlock } from './EventBlock';
import { EventListSheet } from './EventListSheet';
import { getRectStyle } from './geometry';
import { useTimelineContext } from './timelineContext';

/** Translucent, so that the hour lines behind the day show through. */
const TODAY_TINT_OPACITY = 0.035;

function isSameLayout(left: DayLayout, right: DayLayout): boolean {
  return (
    left.date === right.date &&
    left.trackedLaneStart === right.trackedLaneStart &&
    left.blocks.length === right.blocks.length &&
    left.blocks.every((block, index) => shallow(block, right.blocks[index]))
  );
}

/** One day's column, or its row in the horizontal orientation. It renders again only when its blocks change. */
export const TimelineDay = memo(function TimelineDay({
  date,
  blocks,
  trackedLaneStart,
}: DayLayout): ReactNode {
  const styles = useStyles();
  const { geometry } = useTimelineContext();
  const isToday = useToday() === date;
  const isTinted = useSetting('highlightToday') && isToday && geometry.dayCount > 1;
  const [crowdedBlock, setCrowdedBlock] = useState<PositionedBlock | null>(null);

  function getLineStyle(crossStart: number): ViewStyle {
    const rect = { startMinute: 0, endMinute: MINUTES_PER_DAY, crossStart, crossSize: BORDER_WIDTH };
    return getRectStyle(rect, geometry.isVertical);
  }

  return (
    <View testID={`timeline-day-${date}`} style={styles.day}>
      {isTinted && <View testID="today-tint" style={styles.today} />}
      {geometry.dayCount > 1 && <View style={[styles.line, getLineStyle(0)]} />}
      {geometry.dayCount === 1 && trackedLaneStart !== null && (
        <View style={[styles.line, getLineStyle(trackedLaneStart)]} />
      )}
      {blocks.map((block) => (
        <EventBlock key={block.event.key} {...block} onCrowdedPress={setCrowdedBlock} />
      ))}
      {isToday && <CurrentTimeLine geometry={geometry} />}
      {crowdedBlock && (
        <EventListSheet
          date={date}
          events={listOverlappingEvents(blocks, crowdedBlock)}
          onClose={() => setCrowdedBlock(null)}
        />
      )}
    </View>
  );
}, isSameLayout);

const useStyles = createThemedStyles((colors) => ({
  day: { flex: 1 },
  today: { backgroundColor: colors.accent, opacity: TODAY_TINT_OPACITY, ...StyleSheet.absoluteFill },
  line: { position: 'absolute', backgroundColor: colors.gridLine },
}));
