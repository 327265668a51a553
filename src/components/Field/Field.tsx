import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { Text } from '../Text/Text';
import { themedStyles } from './styles';

export interface FieldProps {
  label: string;
  /** For a field whose row already names it. The label is still spoken. */
  isLabelHidden?: boolean;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles(themedStyles);
  const message = error ?? hint;

  useAnnouncement(error === undefined ? null : `${label}: ${error}`);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text weight="semiBold">{label}</Text>}
      {children}
      {message !== undefined && (
        <Text
          variant="caption"
          color={error === undefined ? 'textSecondary' : 'negative'}>
          {message}
        </Text>
      )}
    </View>
  );
}
