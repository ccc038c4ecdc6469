/** Runs one statement, with `?` for each parameter, and gives its rows. */
export type Query = <Row>(
  sql: string,
  parameters?: (string | number)[],
) => Promise<Row[]>;

/** All that differs between SQLite and PostgreSQL. The SQL is common to both. */
export interface Driver {
  query: Query;
  /** Runs alone among the transactions, in any process, that name one of `locks`. */
  transaction<T>(
    locks: string[],
    work: (query: Query) => Promise<T>,
  ): Promise<T>;
  close(): Promise<void>;
}
