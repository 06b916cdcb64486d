import type { Vehicle } from '@yardline/domain/vehicle';
import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { space } from '@/constants/theme';

export const COLUMN_WIDTH = 244;
export const BOARD_INSET = space.md;
/** Held this close to the board's edge, a card scrolls it. */
const EDGE = 44;
const SCROLL_STEP = 8;
const FRAME_MS = 16;

export interface Point {
  absoluteX: number;
  absoluteY: number;
}

export interface CardDrag {
  start: (vehicle: Vehicle, point: Point) => void;
  move: (point: Point) => void;
  end: (dropped: boolean) => void;
}

interface BoardDrag {
  drag: CardDrag;
  /** The card being dragged, and the index of the column under it. */
  held?: { vehicle: Vehicle; column: number };
  /** The pointer, measured from the board's corner. */
  position: Animated.ValueXY;
  frameRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call it when the frame has been laid out. */
  measure: () => void;
  /** Scrolls the board just far enough to show all of a column. */
  showColumn: (column: number) => void;
}

export function useCardDrag(columns: number, onDrop: (vehicle: Vehicle, column: number) => void): BoardDrag {
  const frameRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const board = useRef({ left: 0, top: 0, width: 0, scrolled: 0, pointer: 0, hasLeftEdge: false });
  const dragged = useRef<Vehicle>(undefined);
  const [held, setHeld] = useState<BoardDrag['held']>();
  const [position] = useState(() => new Animated.ValueXY());

  function columnUnderPointer(): number {
    const { pointer, scrolled } = board.current;
    return Math.max(0, Math.min(columns - 1, Math.floor((pointer + scrolled - BOARD_INSET) / COLUMN_WIDTH)));
  }

  function follow(): void {
    const column = columnUnderPointer();
    setHeld((before) => (before && before.column !== column ? { ...before, column } : before));
  }

  const isHolding = held !== undefined;
  useEffect(() => {
    if (!isHolding) return;
    const timer = setInterval(() => {
      const { pointer, width, scrolled, hasLeftEdge } = board.current;
      const direction = Number(pointer > width - EDGE) - Number(pointer < EDGE);
      // A card that is picked up at the edge must not scroll the board until it has left the edge once.
      if (!direction) board.current.hasLeftEdge = true;
      else if (hasLeftEdge)
        scrollRef.current?.scrollTo({ x: scrolled + direction * SCROLL_STEP, animated: false });
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [isHolding]);

  function move({ absoluteX, absoluteY }: Point): void {
    board.current.pointer = absoluteX - board.current.left;
    position.setValue({ x: board.current.pointer, y: absoluteY - board.current.top });
    follow();
  }

  function start(vehicle: Vehicle, point: Point): void {
    dragged.current = vehicle;
    board.current.hasLeftEdge = false;
    move(point);
    setHeld({ vehicle, column: columnUnderPointer() });
  }

  function end(dropped: boolean): void {
    if (dropped && dragged.current) onDrop(dragged.current, columnUnderPointer());
    dragged.current = undefined;
    setHeld(undefined);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    board.current.scrolled = nativeEvent.contentOffset.x;
    follow();
  }

  function measure(): void {
    frameRef.current?.measureInWindow((left, top, width) =>
      Object.assign(board.current, { left, top, width }),
    );
  }

  function showColumn(column: number): void {
    const { width, scrolled } = board.current;
    const left = column * COLUMN_WIDTH;
    const x = Math.min(left, Math.max(scrolled, left + COLUMN_WIDTH + 2 * BOARD_INSET - width));
    // Not under a hand that has picked up the next card.
    if (x !== scrolled && !dragged.current) scrollRef.current?.scrollTo({ x });
  }

  return { drag: { start, move, end }, held, position, frameRef, scrollRef, onScroll, measure, showColumn };
}
