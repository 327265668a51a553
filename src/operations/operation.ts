import type { Database } from '../db/database';
import type { Clock } from '../services/clock';

export interface OperationContext {
  database: Database;
  clock: Clock;
  generateId(): string;
}

/** One user action: validates `input`, then writes in one transaction. */
export type Operation<Input, Result> = (
  context: OperationContext,
  input: Input,
) => Promise<Result>;

export interface Undoable {
  undo: Operation<void, void>;
}
