import { createTemporaryDatabase } from '../../../backend/test/support/temporaryDatabase';
import { seedDatabase } from '../../../dev/server/seedDatabase';
import { exportPreview } from './preview';

/** Builds the browser preview, and the seeded database that each test gets a copy of. */
export default async function prepareSuite(): Promise<() => Promise<void>> {
  exportPreview();
  const template = await createTemporaryDatabase();
  await seedDatabase(template.database);
  // PostgreSQL copies a template only while nothing is connected to it.
  await template.database.destroy();
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return template.dropDatabase;
}
