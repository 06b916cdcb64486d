import { CAR_BOX, CAR_DETAILS, CAR_DRAW_ORDER, CAR_PANELS, damageMarkers } from '@yardline/domain/damage-map';
import type { Panel } from '@yardline/domain/findings';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { color, radius, space, text } from '@/constants/theme';

const FILLS = {
  body: color.photoGround,
  glass: color.page,
  tyre: color.black,
  headlamp: color.text,
  tail_lamp: color.danger,
  line: 'none',
} as const;
const MARKER = 22;

interface DamageMapProps {
  /** Numbered in this order. Panels that have only known damage are grey. */
  damages: readonly { panel: Panel | null; known?: boolean }[];
  /** Makes the panels tappable, and draws the car upright and large. Without it the car is drawn sideways. */
  onPanel?: (panel: Panel) => void;
}

/** A car from above. Screen readers skip it: the lists beside it say and do the same. */
export function DamageMap({ damages, onPanel }: DamageMapProps): ReactNode {
  const [width, height] = onPanel ? [CAR_BOX.width, CAR_BOX.height] : [CAR_BOX.height, CAR_BOX.width];
  const markers = damageMarkers(damages).map(({ panel, centre: [x, y], damages: marked }) => ({
    panel,
    left: (onPanel ? x : y) / width,
    top: (onPanel ? y : CAR_BOX.width - x) / height,
    numbers: marked.map(({ number }) => number).join(' '),
    isKnown: marked.every(({ damage }) => damage.known),
  }));
  const fillOf = (panel: Panel): string => {
    const marker = markers.find((marked) => marked.panel === panel);
    if (!marker) return FILLS[CAR_PANELS[panel].surface];
    return marker.isKnown ? color.mutedBright : color.warning;
  };
  return (
    <View aria-hidden style={styles.map}>
      {onPanel && <Text style={text.overline}>Front</Text>}
      <View style={[styles.car, { aspectRatio: width / height }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G
            transform={onPanel ? undefined : `translate(0 ${CAR_BOX.width}) rotate(-90)`}
            stroke={color.muted}
            strokeWidth={1.5}
          >
            {CAR_DRAW_ORDER.map((panel) => (
              <Path key={panel} d={CAR_PANELS[panel].path} fill={fillOf(panel)} />
            ))}
            {CAR_DETAILS.map(({ path, surface }) => (
              <Path key={path} d={path} fill={FILLS[surface]} />
            ))}
          </G>
          {onPanel &&
            CAR_DRAW_ORDER.map((panel) => (
              <Path
                key={panel}
                testID={panel}
                d={CAR_PANELS[panel].touch}
                fill="transparent"
                onPress={() => onPanel(panel)}
              />
            ))}
        </Svg>
        {markers.map(({ panel, left, top, numbers }) => (
          <View key={panel} style={[styles.marker, { left: `${left * 100}%`, top: `${top * 100}%` }]}>
            <Text style={styles.number}>{numbers}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', padding: space.sm, borderRadius: radius.card, backgroundColor: color.card },
  car: { width: '100%', maxWidth: CAR_BOX.width },
  marker: {
    position: 'absolute',
    minWidth: MARKER,
    minHeight: MARKER,
    margin: -MARKER / 2,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
    borderRadius: MARKER / 2,
    backgroundColor: color.page,
    pointerEvents: 'none',
  },
  number: { color: color.text, fontSize: 13, fontWeight: '700', textAlign: 'center' },
});
