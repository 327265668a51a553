import { useState } from 'react';

import type { TextFieldProps } from '../../components/Field/TextField';
import { IconButton } from '../../components/IconButton/IconButton';

/** Returns the props of a concealed text field with a button that reveals it. */
export function usePassphraseInput(): Pick<
  TextFieldProps,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'secureTextEntry'
  | 'spellCheck'
  | 'trailing'
> {
  const [isVisible, setIsVisible] = useState(false);
  return {
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isVisible,
    spellCheck: false,
    trailing: (
      <IconButton
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        variant="plain"
        accessibilityLabel={isVisible ? 'Hide passphrase' : 'Show passphrase'}
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
