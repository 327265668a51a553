import { type ReactNode, useContext, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { ScrollIntoViewContext } from './ScrollIntoViewContext';

/** For content that opens inside a form, possibly below the visible area. */
export function ScrollIntoView({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (viewRef.current !== null && nativeEvent.layout.height > 0) {
      scrollIntoView?.(viewRef.current);
    }
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
