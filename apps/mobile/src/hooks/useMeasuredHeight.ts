import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useMeasuredHeight(): [
  height: number,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [height, setHeight] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser measures a screen that lies behind another as empty.
    if (layout.height > 0) setHeight(Math.round(layout.height));
  };
  return [height, onLayout];
}
