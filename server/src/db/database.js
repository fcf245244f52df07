import sql from 'sql-template-tag';

const statementNameByText = new Map();

function getStatementName(text) {
  if (!statementNameByText.has(text)) {
    statementNameByText.set(text, `statement_${statementNameByText.size}`);
  }
  return statementNameByText.get(text);
}

function parseTimestamps(rows) {
  const columnNames = Object.keys(rows[0] ?? {}).filter((name) => name.endsWith('At'));
  for (const row of rows) {
    for (const name of columnNames) {
      row[name] &&= new Date(row[name]);
    }
  }
  return rows;
}

/**
 * Runs `sql` templates on a pool or client as named statements, which each connection prepares once.
 * A template's text must not vary with input size: pass a list as one array parameter.
 */
export function createDatabase(client) {
  const runStatement = ({ text, values }) =>
    client.query({ name: getStatementName(text), text, values });

  return {
    client,
    queryRows: async (statement) => (await runStatement(statement)).rows,
    /**
     * Like queryRows, and faster for a page of wide rows: one JSON.parse replaces pg's parsing of
     * each field. The name of every timestamp column must end in "At".
     */
    async queryPageRows(statement) {
      const { rows } = await runStatement(
        sql`SELECT json_agg(item) AS items FROM (${statement}) item`,
      );
      return parseTimestamps(rows[0].items ?? []);
    },
    /** Resolves to the first row, or undefined. */
    queryRow: async (statement) => (await runStatement(statement)).rows[0],
    /** Resolves to the number of affected rows. */
    execute: async (statement) => (await runStatement(statement)).rowCount,
  };
}
