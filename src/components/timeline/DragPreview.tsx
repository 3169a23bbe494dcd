import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles, useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { FLOATING_SHADOW, radii, spacing } from '@/constants/tokens';
import { MINUTES_PER_DAY } from '@/domain/time';
import { useCurrentPage } from '@/state/calendarView';

import { getRectStyle } from './geometry';
import { useGrabGesture, type GrabOptions } from './gestures/useGrabGesture';
import type { Selection, SelectionStore } from './gestures/useSelection';
import { ResizeHandle } from './ResizeHandle';
import { getSelectionLabels, PREVIEW_PADDING } from './selectionLabels';
import { useTimelineContext } from './timelineContext';

type GestureProps = Omit<GrabOptions, 'mode'>;

function PreviewText({ selection, color }: { selection: Selection; color: string }): ReactNode {
  const { shortTimeText, durationText, costText, fitsInPreview, hasLargeFigure } = getSelectionLabels(
    selection,
    useTimelineContext(),
  );
  const title = selection.event?.displayTitle;
  const renderCaption = (text: string | undefined): ReactNode =>
    text && (
      <AppText variant="caption" weight="semibold" color={color} numberOfLines={1} isScaleCapped>
        {text}
      </AppText>
    );

  if (!fitsInPreview) return renderCaption(title);
  return (
    <>
      {renderCaption(shortTimeText)}
      <AppText
        variant={hasLargeFigure ? 'heading' : 'label'}
        weight="bold"
        color={color}
        numberOfLines={1}
        isScaleCapped
      >
        {costText ?? durationText}
      </AppText>
      {renderCaption(title ?? (costText ? durationText : undefined))}
    </>
  );
}

function SelectionPreview({
  selection,
  ...gestureProps
}: GestureProps & { selection: Selection }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isVertical, daySize } = useTimelineContext().geometry;
  const { firstDate } = useCurrentPage().visibleRange;
  const moveGesture = useGrabGesture({ ...gestureProps, mode: 'move' });
  const { event, span, source } = selection;
  const { solid, onSolid } = event
    ? getEventPalette(event.color, colors)
    : { solid: colors.accent, onSolid: colors.onAccent };

  const liveSpan = gestureProps.session.span;
  const positionStyle = useAnimatedStyle(() => {
    const { dayIndex, startMinute, endMinute } = liveSpan.get();
    return getRectStyle(
      { startMinute, endMinute, crossStart: dayIndex * daySize, crossSize: daySize },
      isVertical,
    );
  });

  return (
    <>
      {source?.pageFirstDate === firstDate && (
        <View style={[styles.dimOverlay, getRectStyle(source.rect, isVertical)]} />
      )}
      <Animated.View
        testID="drag-preview"
        style={[styles.preview, { backgroundColor: solid }, positionStyle]}
      >
        <GestureDetector gesture={moveGesture}>
          <View collapsable={false} style={styles.body}>
            <PreviewText selection={selection} color={onSolid} />
          </View>
        </GestureDetector>
        {span.startMinute >= 0 && <ResizeHandle {...gestureProps} mode="resizeStart" color={solid} />}
        {span.endMinute <= MINUTES_PER_DAY && (
          <ResizeHandle {...gestureProps} mode="resizeEnd" color={solid} />
        )}
      </Animated.View>
    </>
  );
}

/** The draft or the lifted event. An overlay dims the event's own block, which therefore need not render. */
export function DragPreview({ store, ...gestureProps }: GestureProps & { store: SelectionStore }): ReactNode {
  const { selection } = useStore(store);
  return selection && <SelectionPreview selection={selection} {...gestureProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  dimOverlay: { position: 'absolute', backgroundColor: colors.surface, opacity: 0.6, pointerEvents: 'none' },
  preview: { position: 'absolute', borderRadius: radii.sm, boxShadow: FLOATING_SHADOW },
  body: { flex: 1, paddingLeft: PREVIEW_PADDING, paddingTop: spacing.xxs, overflow: 'hidden' },
}));
