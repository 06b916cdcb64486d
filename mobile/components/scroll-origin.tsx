import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

interface Point {
  x: number;
  y: number;
}

/** Marks the corner of a scroll view's content, for `offsetFrom`. */
export function ScrollOrigin({ ref }: { ref: Ref<View> }): ReactNode {
  return <View ref={ref} collapsable={false} style={styles.origin} />;
}

function placeOf(view: View | Text): Promise<Point> {
  return new Promise((resolve) => view.measureInWindow((x, y) => resolve({ x, y })));
}

/** Where a view stands in scrolled content, however deep it is nested. */
export async function offsetFrom(origin: View, view: View | Text): Promise<Point> {
  const [corner, place] = await Promise.all([placeOf(origin), placeOf(view)]);
  return { x: place.x - corner.x, y: place.y - corner.y };
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0, left: 0 } });
