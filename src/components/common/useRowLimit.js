import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

// Enough rows to fill the tallest screen, so that the list keeps its scroll position.
const EXTRA_ROW_COUNT = 30;
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/**
 * A hidden FlashList measures every row as 0 points high, and so renders all of them. `rowLimit` is
 * 0 until the screen's first focus, Infinity while it is focused, and ends shortly after the last
 * visible row while it is covered. Pass `viewabilityProps` to the list.
 */
export function useRowLimit() {
  const navigation = useNavigation();
  const [rowLimit, setRowLimit] = useState(() => (navigation.isFocused() ? Infinity : 0));
  const lastVisibleIndexRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      setRowLimit(Infinity);
      return () => setRowLimit(lastVisibleIndexRef.current + EXTRA_ROW_COUNT);
    }, []),
  );

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    lastVisibleIndexRef.current = viewableItems.at(-1)?.index ?? lastVisibleIndexRef.current;
  }, []);

  return {
    rowLimit,
    viewabilityProps: { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged },
  };
}
