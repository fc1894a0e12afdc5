export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  runStatement(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openConnection(fileName: string): Promise<SqliteConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}
