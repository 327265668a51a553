import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing form to show `view`. Null outside a form. */
export const ScrollIntoViewContext = createContext<
  ((view: View) => void) | null
>(null);
