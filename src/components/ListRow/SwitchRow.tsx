import type { ReactNode } from 'react';

import { SwitchIndicator } from '../SwitchIndicator/SwitchIndicator';
import { Touchable } from '../Touchable/Touchable';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { styles } from './styles';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
  /** Removes the side padding, for a row in a form instead of a card. */
  isFlush?: boolean;
}

/** The whole row is the switch, which gives it a large touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  isFlush = false,
  ...content
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={getRowLabel(content)}
      disabled={isDisabled}
      haptic="toggle"
      onPress={() => onChange(!isOn)}
      style={[styles.row, isFlush && styles.flushRow]}>
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}
