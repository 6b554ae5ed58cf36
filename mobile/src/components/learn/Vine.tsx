import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/hooks/app/useTheme';

const CURVE_HEIGHT = 56;
const STROKE_WIDTH = 4;
const LEAF_PATH = 'M0 0C-7 -5 -6 -14 0 -19C6 -14 7 -5 0 0Z';
/** Where each leaf grows, as the curve's parameter from 0 to 1, and its tilt on a rightward curve. */
const LEAVES = [
  { position: 0.27, degrees: 150 },
  { position: 0.42, degrees: 40 },
  { position: 0.58, degrees: 145 },
  { position: 0.73, degrees: 45 },
];

/** Continues the path beside a label that is taller than its node. */
export function VineStem({ isVisible, isGrown }: { isVisible: boolean; isGrown: boolean }): ReactNode {
  return <View className={`grow ${isVisible && isGrown ? 'bg-vine' : ''}`} style={{ width: STROKE_WIDTH }} />;
}

interface VineCurveProps {
  width: number;
  startX: number;
  endX: number;
  isGrown: boolean;
}

export function VineCurve({ width, startX, endX, isGrown }: VineCurveProps): ReactNode {
  const colors = useColors();

  /** Evaluates the cubic Bézier curve that the path below draws. */
  function getLeafTransform({ position, degrees }: (typeof LEAVES)[number]): string {
    const x = startX + (endX - startX) * position ** 2 * (3 - 2 * position);
    const y = CURVE_HEIGHT * (3 * position * (1 - position) ** 2 + position ** 3);
    return `translate(${x} ${y}) rotate(${Math.sign(endX - startX) * degrees})`;
  }

  return (
    <View aria-hidden>
      <Svg width={width} height={CURVE_HEIGHT}>
        <Path
          d={`M${startX} 0C${startX} ${CURVE_HEIGHT} ${endX} 0 ${endX} ${CURVE_HEIGHT}`}
          fill="none"
          stroke={isGrown ? colors.vine : colors.borderStrong}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={isGrown ? undefined : [0.1, 12]}
        />
        {isGrown &&
          LEAVES.map((leaf) => (
            <Path key={leaf.position} d={LEAF_PATH} transform={getLeafTransform(leaf)} fill={colors.vine} />
          ))}
      </Svg>
    </View>
  );
}
