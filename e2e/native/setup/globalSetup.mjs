import { createTemplateDatabase } from '@stoopside/dev/testing/createTemplateDatabase';

export default async function setUpTemplateDatabase() {
  process.env.TEMPLATE_DATABASE_URL = await createTemplateDatabase();
}
