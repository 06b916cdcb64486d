import { SIGNATURE_BOX, signaturePath, type Strokes } from '@yardline/domain/sign-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { color, radius } from '@/constants/theme';

const { width, height } = SIGNATURE_BOX;
const BASELINE = height * 0.78;

/** A signature, in the same proportions as in the PDF report. */
export function Signature({ strokes, label }: { strokes: Strokes; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Line
          x1={30}
          x2={width - 30}
          y1={BASELINE}
          y2={BASELINE}
          stroke={color.mutedBright}
          strokeWidth={2}
        />
        {strokes.length > 0 && (
          <Path
            d={signaturePath(strokes)}
            fill="none"
            stroke={color.onFill}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    aspectRatio: width / height,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: color.text,
  },
});
