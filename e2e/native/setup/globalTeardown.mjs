import { dropDatabase } from '@stoopside/dev/server/databases';

export default async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
