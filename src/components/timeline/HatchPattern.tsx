import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const TILE_SIZE = 10;
const DIAGONAL_LINES = 'M-2.5 2.5 L2.5 -2.5 M-2.5 12.5 L12.5 -2.5 M7.5 12.5 L12.5 7.5';

/** Fills its parent with diagonal lines, which mark a tracked record. */
export function HatchPattern({ color }: { color: string }): ReactNode {
  const patternId = `hatch${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%" style={styles.fill}>
      <Defs>
        <Pattern id={patternId} patternUnits="userSpaceOnUse" width={TILE_SIZE} height={TILE_SIZE}>
          <Path d={DIAGONAL_LINES} stroke={color} strokeWidth={3} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
