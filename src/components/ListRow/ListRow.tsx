import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { styles } from './styles';

interface ListRowProps
  extends
    RowContentProps,
    Pick<
      AccessibilityProps,
      'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
    > {
  onPress?(): void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** May be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  onPress,
  hasChevron = false,
  isDisabled,
  trailing,
  accessibilityLabel,
  accessibilityActions,
  onAccessibilityAction,
  ...content
}: ListRowProps): ReactNode {
  const children = (
    <>
      <RowContent {...content} />
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={trailing === undefined} style={styles.row}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel ?? getRowLabel(content)}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={onAccessibilityAction}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}>
      {children}
    </Touchable>
  );
}
