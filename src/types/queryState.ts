/** The part of a query result that a hook combining several queries returns. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
}
