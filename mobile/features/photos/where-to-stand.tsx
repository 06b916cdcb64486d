import { CAR_BOX, CAR_DRAW_ORDER, CAR_PANELS } from '@yardline/domain/damage-map';
import type { View } from '@yardline/domain/views';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { color } from '@/constants/theme';

const MARGIN = { x: 150, y: 90 };
const BOX = { width: CAR_BOX.width + 2 * MARGIN.x, height: CAR_BOX.height + 2 * MARGIN.y };

/** Where the camera is on the car's drawing, and which way it looks, in degrees clockwise from the right. */
const STANDPOINTS: Record<View, { x: number; y: number; angle: number }> = {
  front_left: { x: -90, y: -35, angle: 45 },
  rear_left: { x: -90, y: 575, angle: -45 },
  rear_right: { x: 420, y: 575, angle: -135 },
  front_right: { x: 420, y: -35, angle: 135 },
  dashboard: { x: 165, y: 330, angle: -90 },
  interior: { x: -50, y: 290, angle: 0 },
};

/** The car from above, nose up, with a dot for the camera and a cone for what it sees. */
export function WhereToStand({ view, height }: { view: View; height: number }): ReactNode {
  const { x, y, angle } = STANDPOINTS[view];
  return (
    <Svg
      aria-hidden
      width={(height * BOX.width) / BOX.height}
      height={height}
      viewBox={`${-MARGIN.x} ${-MARGIN.y} ${BOX.width} ${BOX.height}`}
    >
      {CAR_DRAW_ORDER.map((panel) => {
        const { path, surface } = CAR_PANELS[panel];
        const fill = surface === 'body' ? color.mutedBright : color.photoGround;
        return <Path key={panel} d={path} fill={fill} stroke={fill} strokeWidth={3} />;
      })}
      <G transform={`translate(${x} ${y}) rotate(${angle})`}>
        <Path d="M0,0 L250,-135 Q310,0 250,135 Z" fill={color.accent} opacity={0.55} />
        <Circle r={42} fill={color.accent} stroke={color.text} strokeWidth={12} />
      </G>
    </Svg>
  );
}
