import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

// The margins and padding around the content of a card.
const CARD_INSET = 66;

/** Returns `[width, onLayout]`. Until the first layout, the width is that of a card's content. */
export function useMeasuredWidth() {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - CARD_INSET);
  // A screen below another one in its stack may report a width of 0.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  return [width, handleLayout];
}
