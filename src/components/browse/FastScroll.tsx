import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import type { Animated } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { labelAt, offsetForDrag, offsetForStep, type ScrollMap } from '@/domain/browse/fastScroll';
import { spacing } from '@/theme';
import { ScrollThumb, THUMB_HEIGHT } from './ScrollThumb';

const SHOWN_FOR_MS = 1500;
/** A drag this far sideways is a row's swipe, unless it has already gone up or down. */
const SLOP = { vertical: 6, sideways: 8 };

interface Props {
  map: ScrollMap;
  /** Where the view stands, in the map's offsets. */
  offset: number;
  scrollY: Animated.Value;
  onJump: (offset: number) => void;
}

interface Track extends Props {
  length: number;
}

const shareScrolled = ({ map: { start, end }, offset }: Props): number =>
  Math.min(Math.max((offset - start) / (end - start), 0), 1);

/** The gesture is made once, and is told of each new track. */
function createDrag(onDragging: (dragging: boolean) => void): {
  gesture: PanGesture;
  setTrack: (track: Track) => void;
} {
  // Not variables: Babel makes each gesture callback a worklet, which gets a copy of those.
  const live = { track: null as Track | null, startShare: 0, startY: 0 };
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SLOP.vertical, SLOP.vertical])
    .failOffsetX([-SLOP.sideways, SLOP.sideways])
    // The thumb moves under the finger, so only positions on the screen can be compared.
    .onBegin(({ absoluteY }) => (live.startY = absoluteY))
    .onStart(() => {
      live.startShare = live.track ? shareScrolled(live.track) : 0;
      onDragging(true);
    })
    .onUpdate(({ absoluteY }) => {
      if (live.track === null) return;
      const { map, offset, length, onJump } = live.track;
      const target = offsetForDrag(map, live.startShare + (absoluteY - live.startY) / length);
      if (target !== offset) onJump(target);
    })
    .onFinalize(() => onDragging(false));
  return { gesture, setTrack: (track) => void (live.track = track) };
}

/** Whether the view has scrolled, or been held by its thumb, within the last moments. */
function useRecentlyMoved(offset: number, held: boolean): boolean {
  const [restingAt, setRestingAt] = useState<number | null>(offset);
  if (restingAt !== null && (held || offset !== restingAt)) setRestingAt(null);
  useEffect(() => {
    if (held) return;
    const timer = setTimeout(() => setRestingAt(offset), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [offset, held]);
  return restingAt === null;
}

/** A thumb at the edge of a long view. It shows while the view moves, and screen readers always find it. */
export function FastScroll(props: Props): ReactElement {
  const { map, offset, scrollY, onJump } = props;
  const [dragging, setDragging] = useState(false);
  const [focused, setFocused] = useState(false);
  const held = dragging || focused;
  const scrolled = Math.round(offset - map.start);
  // At the very top, it would only be in the way of the header's controls.
  const shown = (useRecentlyMoved(scrolled, held) && scrolled > 0) || held;

  // The track leaves free the sticky heading above it, and a folded last heading below it.
  const top = map.grid.headingHeight + spacing.sm;
  const bottom = map.grid.headingHeight + spacing.md;
  const length = Math.max(map.viewport - top - THUMB_HEIGHT - bottom, 1);

  const [drag] = useState(() => createDrag(setDragging));
  useLayoutEffect(() => drag.setTrack({ ...props, length }));

  const onStep = useLatestCallback((direction: 1 | -1) =>
    onJump(offsetForStep(map, offset, direction))
  );
  const { section, value } = labelAt(map, offset);
  const [title, subtitle] = [section, value].filter((text) => text !== null);
  return (
    <ScrollThumb
      top={top}
      length={length}
      range={map.end - map.start}
      scrollY={scrollY}
      percent={Math.round(100 * shareScrolled(props))}
      title={title}
      subtitle={subtitle}
      shown={shown}
      held={held}
      gesture={drag.gesture}
      onStep={onStep}
      onKeyboardFocus={setFocused}
    />
  );
}
