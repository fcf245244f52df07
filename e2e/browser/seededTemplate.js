import { seedNeighborhood } from '@stoopside/dev/seed/seedNeighborhood';
import { createTemporaryServer } from '@stoopside/dev/server/createTemporaryServer';

const LIST_TABLES = `
  SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
  FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
  WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
    AND table_name <> 'migrations' AND is_generated = 'NEVER'
  GROUP BY table_name`;

/** Seeds one server and copies its rows aside, so that `restore` gives every scene the same start. */
export async function createSeededTemplate() {
  const server = await createTemporaryServer();
  const { pool } = server.context;
  await server.listen();
  const seed = await seedNeighborhood(server);

  const { rows: tables } = await pool.query(LIST_TABLES);
  await pool.query('CREATE SCHEMA seed');
  for (const { name, columns } of tables) {
    await pool.query(`CREATE TABLE seed.${name} AS SELECT ${columns} FROM ${name}`);
  }
  const insertions = tables.map(
    ({ name, columns }, index) =>
      `insertion_${index} AS (INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE TABLE seed.${name})`,
  );

  return {
    async restore() {
      await server.reset();
      await pool.query(`WITH ${insertions.join(', ')} SELECT`);
      return { server, seed };
    },
    close: server.close,
  };
}
