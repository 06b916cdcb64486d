import {
  createContext,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, Text, type ScrollViewProps, type View } from 'react-native';
import { text } from '@/constants/theme';
import { observable } from '../observable';
import { offsetFrom, ScrollOrigin } from '../scroll-origin';

/** An error stands under its field, so this much is kept in view above it. */
const FIELD_HEIGHT = 120;

interface Area {
  scroll: RefObject<ScrollView | null>;
  origin: RefObject<View | null>;
}

interface ShownError {
  message: string;
  line: RefObject<Text | null>;
  area: Area | null;
}

const NearestArea = createContext<Area | null>(null);
const shownErrors = observable<ShownError[]>([]);

/** A scroll view that `revealErrors` can scroll. */
export function FieldScroll({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const origin = useRef<View>(null);
  const area = useMemo(() => ({ scroll, origin }), []);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current);
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <ScrollOrigin ref={origin} />
      <NearestArea value={area}>{children}</NearestArea>
    </ScrollView>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const line = useRef<Text>(null);
  const area = useContext(NearestArea);
  useLayoutEffect(() => {
    const error = { message, line, area };
    shownErrors.set([...shownErrors.get(), error]);
    return () => shownErrors.set(shownErrors.get().filter((other) => other !== error));
  }, [message, area]);
  return (
    <Text ref={line} role="alert" style={text.error}>
      {message}
    </Text>
  );
}

/** The messages that stand beside a field now. */
export function useShownErrors(): string[] {
  return useSyncExternalStore(shownErrors.subscribe, shownErrors.get).map(({ message }) => message);
}

async function revealIn({ scroll, origin }: Area, errors: ShownError[]): Promise<void> {
  const corner = origin.current;
  if (!corner) return;
  const lines = errors.flatMap(({ line }) => line.current ?? []);
  const offsets = await Promise.all(lines.map((line) => offsetFrom(corner, line)));
  scroll.current?.scrollTo({ y: Math.max(0, Math.min(...offsets.map(({ y }) => y)) - FIELD_HEIGHT) });
}

/** Scrolls to the topmost error. A sheet and the screen under it each scroll to their own. */
export function revealErrors(): void {
  const errors = shownErrors.get();
  for (const area of new Set(errors.flatMap((error) => error.area ?? [])))
    void revealIn(
      area,
      errors.filter((error) => error.area === area),
    );
}
