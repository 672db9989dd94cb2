export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(
    statement: string,
    parameters?: SqlValue[],
  ): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens or creates a database encrypted under `keyHex`, 64 hexadecimal digits. */
  openDatabase(name: string, keyHex: string): Promise<SqlConnection>;
  hasDatabase(name: string): Promise<boolean>;
  /** Deletes a closed database. Does nothing when it is absent. */
  deleteDatabase(name: string): Promise<void>;
}
