import { useEffect, useRef, useState, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import type { LessonView } from '@/features/preferences/preferencesStore';

const TITLE_HEIGHT = 36;
/** The view switch unpins when less than this much of the code section is left on screen. */
const MIN_VISIBLE_CODE_HEIGHT = 260;

interface LessonScroll {
  isTitleHidden: boolean;
  isSwitchPinned: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
  handleCodeLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps one scroll offset per view, and reports which parts of the page have scrolled away. */
export function useLessonScroll(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  view: LessonView
): LessonScroll {
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const [isSwitchPinned, setIsSwitchPinned] = useState(false);
  const heightsRef = useRef({ header: 0, code: 0 });
  const offsetRef = useRef(0);
  const savedOffsetsRef = useRef(new Map<LessonView, number>());

  useEffect(() => {
    const savedOffsets = savedOffsetsRef.current;
    // A view that has not been shown yet opens no lower than its first line.
    const offset = savedOffsets.get(view) ?? Math.min(offsetRef.current, heightsRef.current.header);
    if (offset !== offsetRef.current) {
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      offsetRef.current = offset;
    }
    return () => {
      savedOffsets.set(view, offsetRef.current);
    };
  }, [scrollViewRef, view]);

  return {
    isTitleHidden,
    isSwitchPinned,
    handleScroll: event => {
      const offset = event.nativeEvent.contentOffset.y;
      const { header, code } = heightsRef.current;
      offsetRef.current = offset;
      setIsTitleHidden(offset > TITLE_HEIGHT);
      setIsSwitchPinned(offset > header && offset < header + code - MIN_VISIBLE_CODE_HEIGHT);
    },
    handleHeaderLayout: event => {
      heightsRef.current.header = event.nativeEvent.layout.height;
    },
    handleCodeLayout: event => {
      heightsRef.current.code = event.nativeEvent.layout.height;
    },
  };
}
