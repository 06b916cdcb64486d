import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { prepareValue } from 'pg/lib/utils.js';
import type { RawRow, RowReader } from './rows';

export type Outcome = Pick<pg.QueryResult, 'rows' | 'rowCount'>;

interface Call {
  statement: string;
  values: (string | Buffer | null)[];
  readRow: RowReader;
  rows: pg.QueryResultRow[];
  resolve(outcome: Outcome): void;
  reject(error: Error): void;
}

/**
 * Statements that a connection has prepared already, sent as one of pg's queries. PostgreSQL then answers them in
 * one packet, and without describing their columns again, which costs more than a single record does.
 */
export class Batch extends pg.Query {
  private readonly calls: Call[] = [];

  constructor() {
    super('');
  }

  add(statement: string, values: readonly unknown[], readRow: RowReader): Promise<Outcome> {
    return new Promise((resolve, reject) => {
      const prepared = values.map((value) => prepareValue(value));
      this.calls.push({ statement, values: prepared, readRow, rows: [], resolve, reject });
    });
  }

  override submit = (connection: pg.Connection): void => {
    for (const { statement, values } of this.calls) {
      connection.bind({ statement, values }, true);
      connection.execute(null, true);
    }
    connection.sync();
  };

  handleDataRow({ fields }: { fields: RawRow }): void {
    const [call] = this.calls;
    call?.rows.push(call.readRow(fields));
  }

  /** The text is such as `UPDATE 3`. */
  handleCommandComplete({ text }: { text: string }): void {
    const call = this.calls.shift();
    call?.resolve({ rows: call.rows, rowCount: Number(text.slice(text.lastIndexOf(' '))) || 0 });
  }

  /** PostgreSQL skips the rest. They fail later, so that the cause is heard first, by the statement that it is about. */
  handleError(error: Error): void {
    this.calls.shift()?.reject(error);
    for (const { reject } of this.calls.splice(0)) void setImmediate(error).then(reject);
  }
}
