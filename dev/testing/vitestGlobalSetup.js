import { dropDatabase } from '../server/databases.js';
import { createTemplateDatabase } from './createTemplateDatabase.js';

export default async function setUpTemplateDatabase(project) {
  const templateUrl = await createTemplateDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
