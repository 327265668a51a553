import type { Entry } from '../../domain/entry';
import type { ValuedHolding } from '../../domain/valuedHolding';

/** An entry with its holding. A transfer has two. */
export interface EntrySide {
  entry: Entry;
  holding: ValuedHolding;
}

export interface EntrySidesProps {
  side: EntrySide;
  counterpartSide: EntrySide | null;
}
