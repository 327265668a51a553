import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { styles } from './styles';

interface OverlayProps {
  children: ReactNode;
  /** Hides everything beneath from VoiceOver. */
  isModal?: boolean;
}

/**
 * Draws above every screen. iOS presents a sheet outside the root view, so only
 * a view added to the window can cover it. Touches pass through empty areas.
 */
export function Overlay({
  children,
  isModal = false,
}: OverlayProps): ReactNode {
  const layer = <View style={styles.layer}>{children}</View>;
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {layer}
    </FullWindowOverlay>
  ) : (
    layer
  );
}
