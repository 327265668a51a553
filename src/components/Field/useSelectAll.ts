import { useEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface SelectAll {
  selection: TextInputProps['selection'];
  selectAll(): void;
}

/**
 * Replaces the native `selectTextOnFocus`, which has three faults. iOS applies
 * it only to a programmatic focus. Android applies it again at the next layout,
 * so the second character typed replaces the first. Both select a privacy mask
 * instead of the value that replaces it.
 */
export function useSelectAll(value: string): SelectAll {
  const [selection, setSelection] = useState<SelectAll['selection']>();

  // Held for one render, because a controlled selection blocks the cursor.
  useEffect(() => setSelection(undefined), [selection]);

  return {
    selection,
    selectAll: () => setSelection({ start: 0, end: value.length }),
  };
}
