import { useRef } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import type { Drag } from './use-drag';

const LONG_PRESS_MS = 300;

interface DragGestures {
  /** In a browser only a mouse drags, unless `withFinger`: the frame must then not scroll sideways. */
  byBody: (withFinger?: boolean) => PanGesture;
  byHandle: () => PanGesture;
  /** A drag ends with what a button under it takes for a tap. */
  wasDragged: () => boolean;
}

/** The gestures that pick one item up. */
export function useDragGestures<Item>(item: Item, drag: Drag<Item>, enabled: boolean): DragGestures {
  const dragged = useRef(false);

  function pan(accepts: (pointer: PointerType) => boolean): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .onBegin(() => (dragged.current = false))
      .onStart((event) => {
        dragged.current = accepts(event.pointerType);
        if (dragged.current) drag.start(item, event);
      })
      .onUpdate((event) => dragged.current && drag.move(event))
      .onEnd((_, dropped) => dragged.current && drag.end(dropped));
  }

  return {
    byBody: (withFinger = false) =>
      Platform.OS === 'web'
        ? pan((pointer) => withFinger || pointer === PointerType.MOUSE)
        : pan(() => true).activateAfterLongPress(LONG_PRESS_MS),
    byHandle: () => pan(() => true).minDistance(2),
    wasDragged: () => enabled && dragged.current,
  };
}
