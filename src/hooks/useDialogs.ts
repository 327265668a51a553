import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface DialogOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: MaterialDesignIconsIconName;
  tag?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  options: DialogOption<Value>[];
  /** `list` is a menu or a picker, and `buttons` asks for a decision. */
  layout?: 'list' | 'buttons';
  cancelLabel?: string;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to the chosen value, or null when the sheet is dismissed. */
  chooseOption<Value>(request: DialogRequest<Value>): Promise<Value | null>;
  confirmAction(request: ConfirmationRequest): Promise<boolean>;
}

export const DialogsContext = createContext<Dialogs | null>(null);
DialogsContext.displayName = 'DialogsContext';

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext);
}
