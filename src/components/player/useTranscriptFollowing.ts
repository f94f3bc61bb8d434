import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useCallback, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { LessonLine } from "@/api/types";
import { useServices } from "@/hooks/useServices";
import { selectLineIndex } from "@/services/playback/playbackState";

/** The current line's position in the viewport, from 0 at the top to 1 at the bottom. */
const VIEW_POSITION = 0.3;
/** Scroll events within this time after a programmatic scroll belong to it. */
const SCROLL_ANIMATION_TIMEOUT_MS = 1200;
const IDLE_TIMEOUT_MS = 12_000;
/** Playback advances less than this between two status updates. */
const MIN_SEEK_SEC = 3;

interface TranscriptFollowing {
  isFollowing: boolean;
  startFollowing(): void;
  stopFollowing(): void;
  handleLoad(): void;
  handleScroll(): void;
}

/** Keeps the current line in view, except from the learner's scroll until a seek or `IDLE_TIMEOUT_MS`. */
export function useTranscriptFollowing(
  listRef: RefObject<FlashListRef<LessonLine> | null>,
): TranscriptFollowing {
  const { store } = useServices().playback;
  const isMotionReduced = useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(true);
  const programmaticScrollAtMs = useRef(Infinity);
  const isLoaded = useRef(false);
  const manualScrollAtMs = useRef(0);

  const scrollToCurrentLine = useCallback(
    (animated: boolean) => {
      // FlashList throws when it is asked for positions before its first layout.
      if (!listRef.current || !isLoaded.current) return;
      programmaticScrollAtMs.current = Date.now();
      scrollToLine(listRef.current, selectLineIndex(store.getState()), animated);
    },
    [listRef, store],
  );

  const startFollowing = useCallback(() => {
    manualScrollAtMs.current = 0;
    setIsFollowing(true);
    scrollToCurrentLine(!isMotionReduced);
  }, [isMotionReduced, scrollToCurrentLine]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (selectLineIndex(state) === selectLineIndex(previousState)) return;
        const isSeek = Math.abs(state.positionSec - previousState.positionSec) > MIN_SEEK_SEC;
        const isIdle = Date.now() - manualScrollAtMs.current >= IDLE_TIMEOUT_MS;
        if (isSeek || isIdle) startFollowing();
      }),
    [startFollowing, store],
  );

  function stopFollowing(): void {
    manualScrollAtMs.current = Date.now();
    setIsFollowing(false);
  }

  return {
    isFollowing,
    startFollowing,
    stopFollowing,
    handleLoad() {
      isLoaded.current = true;
      scrollToCurrentLine(false);
    },
    // A screen reader, a keyboard and a mouse wheel scroll without a drag event.
    handleScroll() {
      const elapsedMs = Date.now() - programmaticScrollAtMs.current;
      if (elapsedMs > SCROLL_ANIMATION_TIMEOUT_MS) stopFollowing();
    },
  };
}

function scrollToLine(list: FlashListRef<LessonLine>, index: number, animated: boolean): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const layout = list.getLayout(index);
  if (layout && index >= startIndex && index <= endIndex) {
    // scrollToIndex renders five intermediate windows, which a measured line does not need.
    const offset = layout.y - (list.getWindowSize().height - layout.height) * VIEW_POSITION;
    list.scrollToOffset({ offset: Math.max(0, offset + list.getFirstItemOffset()), animated });
  } else {
    void list.scrollToIndex({ index, animated, viewPosition: VIEW_POSITION });
  }
}
