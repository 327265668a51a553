import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `onLayout` to a view. `width` is 0 until its first layout. */
export function useLayoutWidth(): {
  width: number;
  onLayout(event: LayoutChangeEvent): void;
} {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width: layoutWidth } = event.nativeEvent.layout;
    // A hidden view reports 0, and keeps its content for when it is shown.
    if (layoutWidth > 0) {
      setWidth(layoutWidth);
    }
  }, []);
  return { width, onLayout };
}
