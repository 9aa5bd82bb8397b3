export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and discards its rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Runs several statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Opens the SQLite file `fileName`, creating it when it does not exist. */
  openConnection(fileName: string): Promise<SqlConnection>;
}
