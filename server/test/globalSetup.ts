import { createTemplateDatabase, dropDatabase } from '../../dev/database/temporaryDatabases.ts';

export async function setup(project) {
  const templateUrl = await createTemplateDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
