import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/tokens';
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

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
        {children}
      </KeyboardAwareScrollView>
      <StickyFooter
        hasSeparator={contentHeight > viewportHeight + spacing.lg}
        onHeightChange={setFooterHeight}>
        {footer}
      </StickyFooter>
    </>
  );
}
