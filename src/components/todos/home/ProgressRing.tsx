import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/components/ui/theme';
import type { Progress } from '@/domain/todos/todo';

const RING_SIZE = 46;
const STROKE_WIDTH = 4;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ProgressRing({ doneCount, totalCount }: Progress): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.inset} />
          {doneCount > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.cost}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * doneCount) / totalCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {totalCount === 0 ? (
        <Icon name="sunny-outline" tone="mutedText" />
      ) : (
        <AppText variant={totalCount < 10 ? 'caption' : 'grid'} weight="bold" allowFontScaling={false}>
          {`${doneCount}/${totalCount}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
