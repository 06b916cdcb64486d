import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Held this close to the frame's edge, an item scrolls it. */
const EDGE = 44;
const SCROLL_STEP = 8;
const FRAME_MS = 16;

interface Point {
  absoluteX: number;
  absoluteY: number;
}

export interface Drag<Item> {
  start: (item: Item, point: Point) => void;
  move: (point: Point) => void;
  end: (dropped: boolean) => void;
}

/** The pointer, measured from the frame's corner, with the frame's size and how far it is scrolled. */
export interface DragPlace {
  x: number;
  y: number;
  width: number;
  height: number;
  scrolled: number;
}

interface DragOptions<Item> {
  /** The direction in which the frame scrolls. */
  axis: 'x' | 'y';
  /** The index of what the item would be dropped on, if anything. */
  targetAt: (place: DragPlace) => number | undefined;
  onDrop: (item: Item, target: number) => void;
}

interface DragFrame<Item> {
  drag: Drag<Item>;
  held?: { item: Item; target: number | undefined };
  /** The pointer, measured from the frame's corner. */
  position: Animated.ValueXY;
  frameRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call it when the frame has been laid out. */
  measure: () => void;
  /** Scrolls just far enough to show this stretch of the content. */
  reveal: (start: number, end: number) => void;
}

const lengthAlong = (axis: 'x' | 'y', { width, height }: DragPlace): number =>
  axis === 'x' ? width : height;

/** Dragging items inside a frame that scrolls. */
export function useDrag<Item>({ axis, targetAt, onDrop }: DragOptions<Item>): DragFrame<Item> {
  const frameRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const frame = useRef({ left: 0, top: 0, width: 0, height: 0, scrolled: 0, x: 0, y: 0, hasLeftEdge: false });
  const dragged = useRef<Item>(undefined);
  const [held, setHeld] = useState<DragFrame<Item>['held']>();
  const [position] = useState(() => new Animated.ValueXY());

  function follow(): void {
    if (!dragged.current) return;
    const target = targetAt(frame.current);
    setHeld((before) => (before && before.target !== target ? { ...before, target } : before));
  }

  const isHolding = held !== undefined;
  useEffect(() => {
    if (!isHolding) return;
    const timer = setInterval(() => {
      const { [axis]: pointer, scrolled, hasLeftEdge } = frame.current;
      const direction = Number(pointer > lengthAlong(axis, frame.current) - EDGE) - Number(pointer < EDGE);
      // An item that is picked up at the edge must not scroll the frame until it has left the edge once.
      if (!direction) frame.current.hasLeftEdge = true;
      else if (hasLeftEdge)
        scrollRef.current?.scrollTo({ [axis]: scrolled + direction * SCROLL_STEP, animated: false });
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [isHolding, axis]);

  function move({ absoluteX, absoluteY }: Point): void {
    const pointer = { x: absoluteX - frame.current.left, y: absoluteY - frame.current.top };
    Object.assign(frame.current, pointer);
    position.setValue(pointer);
    follow();
  }

  function start(item: Item, point: Point): void {
    dragged.current = item;
    frame.current.hasLeftEdge = false;
    move(point);
    setHeld({ item, target: targetAt(frame.current) });
  }

  function end(dropped: boolean): void {
    const target = targetAt(frame.current);
    if (dropped && dragged.current && target !== undefined) onDrop(dragged.current, target);
    dragged.current = undefined;
    setHeld(undefined);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    frame.current.scrolled = nativeEvent.contentOffset[axis];
    follow();
  }

  function measure(): void {
    frameRef.current?.measureInWindow((left, top, width, height) =>
      Object.assign(frame.current, { left, top, width, height }),
    );
  }

  function reveal(from: number, to: number): void {
    const { scrolled } = frame.current;
    const offset = Math.min(from, Math.max(scrolled, to - lengthAlong(axis, frame.current)));
    // Not under a hand that has picked up the next item.
    if (offset !== scrolled && !dragged.current) scrollRef.current?.scrollTo({ [axis]: offset });
  }

  return { drag: { start, move, end }, held, position, frameRef, scrollRef, onScroll, measure, reveal };
}
