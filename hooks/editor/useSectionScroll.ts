import { useRef, type RefObject } from "react";
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useAppStore } from "@/hooks/useStore";
import { draftActions } from "@/store/draft";
import { SECTIONS, type Section } from "@/types/record";

// A section counts as reached a little before its heading meets the top.
const LEAD = 72;

export interface SectionScroll {
  scroller: RefObject<KeyboardAwareScrollViewRef | null>;
  reach: (section: Section) => void;
  jumpTo: (section: Section) => void;
  measure: (section: Section, event: LayoutChangeEvent) => void;
  follow: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

// Knows where each section is, which one is in view, and where a draft was left.
export function useSectionScroll(): SectionScroll {
  const store = useAppStore();
  const isMotionReduced = useReducedMotion();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  // Heights, because a browser reports no layout when a section merely moves.
  const heights = useRef(new Map<Section, number>());

  // Leaves out the pinned hot thought, which covers its own height once scrolled past.
  function offsetOf(section: Section): number {
    const above = SECTIONS.slice(0, SECTIONS.indexOf(section));
    return above.reduce(
      (sum, name) => sum + (heights.current.get(name) ?? 0),
      0,
    );
  }

  function reach(section: Section): void {
    if (section !== store.getState().draft.section)
      store.dispatch(draftActions.sectionReached(section));
  }

  function jumpTo(section: Section): void {
    reach(section);
    scroller.current?.scrollTo({
      y: offsetOf(section),
      animated: !isMotionReduced,
    });
  }

  function measure(section: Section, { nativeEvent }: LayoutChangeEvent): void {
    const wasMeasured = heights.current.size === SECTIONS.length;
    heights.current.set(section, nativeEvent.layout.height);
    if (wasMeasured || heights.current.size < SECTIONS.length) return;
    scroller.current?.scrollTo({
      y: offsetOf(store.getState().draft.section),
      animated: false,
    });
  }

  function follow({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // A screen that another has covered has no size.
    if (layoutMeasurement.height === 0) return;
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const reached = SECTIONS.filter(
      (section) => isAtEnd || offsetOf(section) <= contentOffset.y + LEAD,
    );
    const section = reached.at(-1);
    if (section) reach(section);
  }

  return { scroller, reach, jumpTo, measure, follow };
}
