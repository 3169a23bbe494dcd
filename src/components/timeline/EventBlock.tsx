import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { BORDER_WIDTH, radii } from '@/constants/tokens';
import { MINUTES_PER_HOUR } from '@/domain/time';
import type { PositionedBlock } from '@/domain/timeline/dayLayout';

import { applyBlockAction, BLOCK_ACTIONS } from './blockActions';
import { getBlockLabels } from './blockLabels';
import { BlockText } from './BlockText';
import { getRectStyle, toScreenSize } from './geometry';
import { HatchPattern } from './HatchPattern';
import { StickyBlockText } from './StickyBlockText';
import { useTimelineContext } from './timelineContext';

interface EventBlockProps extends PositionedBlock {
  onCrowdedPress: (block: PositionedBlock) => void;
}

const STRIPE_WIDTH = 3;
const GAP = 1;
/** A smaller block has small corners and no text. */
const MIN_TEXT_SIZE = 18;
/** A thinner lane is all color, since the gaps would leave nothing of its block. */
const MIN_GAPPED_LANE_SIZE = 5;
const MIN_STICKY_TEXT_MINUTES = 180;

export const EventBlock = memo(function EventBlock({ onCrowdedPress, ...block }: EventBlockProps): ReactNode {
  const { event, startMinute, endMinute, crossSize } = block;
  const { geometry, hourSize, formatters, rate, openEvent, rescheduleEvent } = useTimelineContext();
  const colors = useColors();
  const { solid, tint, onTint } = getEventPalette(event.color, colors);
  const labels = getBlockLabels(event, formatters, rate);
  const isRecord = event.role === 'tracked';
  const timeSize = ((endMinute - startMinute) / MINUTES_PER_HOUR) * hourSize;
  const { width, height } = toScreenSize(timeSize, crossSize, geometry.isVertical);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const timing = applyBlockAction(event, nativeEvent.actionName);
    if (timing) void rescheduleEvent(event, timing);
  }

  function renderText(): ReactNode {
    const textProps = {
      title: event.displayTitle,
      detailOptions: labels.detailOptions,
      color: onTint,
      width: width - 2 * GAP - STRIPE_WIDTH,
      height: height - GAP - (isRecord ? 2 * BORDER_WIDTH : 0),
    };
    return endMinute - startMinute >= MIN_STICKY_TEXT_MINUTES ? (
      <StickyBlockText {...textProps} startMinute={startMinute} endMinute={endMinute} />
    ) : (
      <BlockText {...textProps} />
    );
  }

  return (
    <PressTarget
      label={labels.accessibilityLabel}
      accessibilityActions={event.isWritable ? BLOCK_ACTIONS : undefined}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => (block.isCrowded ? onCrowdedPress(block) : openEvent(event))}
      style={[styles.slot, getRectStyle(block, geometry.isVertical)]}
    >
      {crossSize < MIN_GAPPED_LANE_SIZE ? (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: solid }]} />
      ) : (
        <View
          style={[
            styles.block,
            Math.min(width, height) < 2 * MIN_TEXT_SIZE && styles.smallBlock,
            isRecord ? styles.record : styles.planned,
            { borderColor: solid, backgroundColor: isRecord ? colors.surface : tint },
          ]}
        >
          {isRecord && <HatchPattern color={tint} />}
          {width >= MIN_TEXT_SIZE && renderText()}
        </View>
      )}
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  block: {
    flex: 1,
    marginVertical: GAP / 2,
    marginHorizontal: GAP,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  smallBlock: { borderRadius: radii.xs },
  planned: { borderLeftWidth: STRIPE_WIDTH },
  record: { borderWidth: BORDER_WIDTH },
});
