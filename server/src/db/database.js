const statementNameByText = new Map();

function getStatementName(text) {
  if (!statementNameByText.has(text)) {
    statementNameByText.set(text, `statement_${statementNameByText.size}`);
  }
  return statementNameByText.get(text);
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
    /** Resolves to the first row, or undefined. */
    queryRow: async (statement) => (await runStatement(statement)).rows[0],
    /** Resolves to the number of affected rows. */
    execute: async (statement) => (await runStatement(statement)).rowCount,
  };
}
