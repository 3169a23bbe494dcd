import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { addPages, getCalendarPage, type CalendarPage, type PageOptions } from '@/domain/calendarPage';
import type { LocalDate } from '@/domain/localDate';
import { useAnchorDate, usePageOptions } from '@/state/calendarView';

import type { Pager } from './usePager';

interface PagerTrackProps {
  pager: Pager;
  /** Runs again for a mounted page only when the function's identity changes. */
  renderPage: (page: CalendarPage) => ReactNode;
  /** Gives the track its size; each page fills it. */
  style: StyleProp<ViewStyle>;
}

interface PagerPageProps extends Pick<Pager, 'axis' | 'pageSize' | 'position'> {
  index: number;
  isCurrent: boolean;
  anchorDate: LocalDate;
  options: PageOptions;
  renderPage: PagerTrackProps['renderPage'];
}

const PAGE_OFFSETS = [-1, 0, 1];

function PagerPage(props: PagerPageProps): ReactNode {
  const { axis, pageSize, position, index, isCurrent, anchorDate, options, renderPage } = props;
  const slideStyle = useAnimatedStyle(() => {
    const offset = (index - position.get()) * pageSize;
    return {
      transform: [{ translateX: axis === 'x' ? offset : 0 }, { translateY: axis === 'y' ? offset : 0 }],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, slideStyle]}
    >
      <DeferredMount isUrgent={isCurrent}>{renderPage(getCalendarPage(anchorDate, options))}</DeferredMount>
    </Animated.View>
  );
}

/** Draws the calendar's current page and its two neighbors. Several tracks can follow one pager. */
export function PagerTrack({ pager, renderPage, style }: PagerTrackProps): ReactNode {
  const anchorDate = useAnchorDate();
  const options = usePageOptions();
  return (
    <View style={[styles.track, style]}>
      {PAGE_OFFSETS.map((offset) => {
        const { totalRange } = getCalendarPage(addPages(anchorDate, offset, options), options);
        return (
          <PagerPage
            key={`${totalRange.firstDate}/${totalRange.lastDate}`}
            axis={pager.axis}
            pageSize={pager.pageSize}
            position={pager.position}
            index={pager.pageIndex + offset}
            isCurrent={offset === 0}
            anchorDate={totalRange.firstDate}
            options={options}
            renderPage={renderPage}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', pointerEvents: 'box-none' },
});
