import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MASK } from '../../domain/formatter';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { maxFontScales } from '../../styles/typography';
import { Field, type FieldProps } from './Field';
import { themedStyles } from './styles';
import { useSelectAll } from './useSelectAll';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  onBlur?(): void;
  /** Moves focus on. The keyboard then shows Next and stays open. */
  onNext?(): void;
  /** In privacy mode the value is masked unless the field has focus. */
  isSensitive?: boolean;
  isLarge?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  value,
  onFocus,
  onBlur,
  onNext,
  isSensitive = false,
  isLarge = false,
  selectTextOnFocus = false,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors, colorScheme } = useTheme();
  const { isMasked } = useFormatter();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const { selection, selectAll } = useSelectAll(value);
  const isValueHidden = isSensitive && isMasked && !isFocused && value !== '';

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}>
      <View
        style={[
          styles.box,
          isLargeText && styles.wrappingBox,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={maxFontScales[isLarge ? 'title' : 'body']}
          placeholderTextColor={colors.textSecondary}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
          {...inputProps}
          value={isValueHidden ? MASK : value}
          selection={selection}
          onFocus={() => {
            setIsFocused(true);
            if (selectTextOnFocus && value !== '') {
              selectAll();
            }
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            isLarge && styles.largeInput,
            isLargeText && styles.wideInput,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}
