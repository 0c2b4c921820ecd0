import { migrateDatabase } from '#platform/database/migrate.ts';
import { exitOnStartupError } from '#platform/startup-error.ts';
import { createTemporaryDatabase, dropDatabase, getDatabaseName } from '../../dev/databases.ts';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const databaseUrl = await createTemporaryDatabase('company_manager_template').catch(exitOnStartupError);
  await migrateDatabase(databaseUrl).catch(async (error) => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  project.provide('templateDatabaseName', getDatabaseName(databaseUrl));
  return () => dropDatabase(databaseUrl);
}
