import {
  type ReactNode,
  type RefObject,
  useCallback,
  useRef,
  useState,
} from 'react';
import type { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/tokens';
import { ScrollIntoViewContext } from './ScrollIntoViewContext';
import { StickyFooter } from './StickyFooter';
import { themedStyles } from './styles';

/** Room under the focused field for its hint or error. */
const FIELD_CLEARANCE = spacing.xxxl + spacing.lg;

interface FormLayoutProps {
  /** Laid out in a column inside the screen margin, 16 apart. */
  children: ReactNode;
  footer: ReactNode;
}

/** Keeps the focused field and `footer` above the keyboard. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback(
    (view: View) => {
      if (contentRef.current !== null) {
        view.measureLayout(contentRef.current, (_left, top, _width, height) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top + height + spacing.lg - viewportHeight),
          }),
        );
      }
    },
    [viewportHeight],
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        innerViewRef={contentRef as RefObject<View>}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </KeyboardAwareScrollView>
      <StickyFooter
        hasSeparator={contentHeight > viewportHeight + spacing.lg}
        onHeightChange={setFooterHeight}>
        {footer}
      </StickyFooter>
    </>
  );
}
