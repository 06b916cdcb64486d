import pg from 'pg';

export type RawRow = (string | null)[];
export type RowReader = (raw: RawRow) => pg.QueryResultRow;

/** From `2027-01-06 07:56:50.89+00`, as the session is set to write it. */
function toIsoMoment(text: string): string {
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
export const types: pg.CustomTypesConfig & Pick<pg.TypeOverrides, 'setTypeParser'> = new pg.TypeOverrides();
types.setTypeParser(DATE, (day: string) => day);
types.setTypeParser(TIMESTAMPTZ, toIsoMoment);
types.setTypeParser(INT8, Number);

/** Reads a statement's rows as pg does, but looks up its columns' parsers only once. */
export function rowReader(fields: readonly pg.FieldDef[]): RowReader {
  const columns = fields.map(({ name, dataTypeID }) => ({ name, parse: types.getTypeParser(dataTypeID) }));
  // A copy of a whole row stays one of V8's fast objects. One that is given its keys one by one does not.
  const empty = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return (raw) => {
    const row: pg.QueryResultRow = { ...empty };
    columns.forEach(({ name, parse }, index) => {
      const text = raw[index];
      if (typeof text === 'string') row[name] = parse(text);
    });
    return row;
  };
}
