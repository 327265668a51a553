import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { Field, type FieldProps } from './Field';
import { themedStyles } from './styles';

interface SelectFieldProps extends FieldProps {
  /** Null shows `placeholder`. */
  valueLabel: string | null;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress(): void;
  /** A picker that is shown under the control. */
  children?: ReactNode;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function SelectField({
  valueLabel,
  placeholder = 'Choose',
  leading,
  icon = 'chevron-down',
  onPress,
  children,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const styles = useStyles(themedStyles);
  const text = valueLabel ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        haptic="selection"
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.box,
          fieldProps.error !== undefined && styles.invalidBox,
        ]}>
        {leading}
        <Text
          color={valueLabel === null ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.selectedValue}>
          {text}
        </Text>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
      {children}
    </Field>
  );
}
