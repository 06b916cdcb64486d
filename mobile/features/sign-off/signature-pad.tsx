import { SIGNATURE_BOX, type Strokes } from '@yardline/domain/sign-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '@/components/button';
import { layout, text } from '@/constants/theme';
import { Signature } from './signature';
import { extendStroke, type Stroke } from './strokes';

interface SignaturePadProps {
  strokes: Strokes;
  /** Called when the finger lifts. */
  onChange: (strokes: Strokes) => void;
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactNode {
  const [width, setWidth] = useState<number>(SIGNATURE_BOX.width);
  const [shown, setShown] = useState<Stroke>([]);
  // Several moves can arrive between two renders.
  const stroke = useRef(shown);

  function drawTo(finger: { x: number; y: number }): void {
    stroke.current = extendStroke(stroke.current, finger, width, strokes);
    setShown(stroke.current);
  }

  function lift(): void {
    if (stroke.current.length > 0) onChange([...strokes, stroke.current]);
    stroke.current = [];
    setShown(stroke.current);
  }

  // With no minimum distance the pad has the touch before the form can scroll.
  const drawing = Gesture.Pan()
    .withTestId('signature')
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(drawTo)
    .onUpdate(drawTo)
    .onFinalize(lift);

  return (
    <GestureHandlerRootView style={styles.pad}>
      <GestureDetector gesture={drawing}>
        <View collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Signature label="Signature pad" strokes={shown.length > 0 ? [...strokes, shown] : strokes} />
        </View>
      </GestureDetector>
      <View style={layout.row}>
        <Text style={[text.muted, layout.fill]}>Sign above the line</Text>
        <Button
          variant="plain"
          label="Clear"
          accessibilityLabel="Clear signature"
          disabled={strokes.length === 0}
          onPress={() => onChange([])}
        />
      </View>
    </GestureHandlerRootView>
  );
}

// Without a style of its own the gesture root would take all the height that it can get.
const styles = StyleSheet.create({ pad: { width: '100%' } });
