import { prepareDatabase } from '../database/prepareDatabase.ts';
import { runCommand } from './runCommand.ts';
import { runWithDatabase } from './runWithDatabase.ts';

await runCommand(async () => {
  await runWithDatabase(({ pool }) => prepareDatabase(pool));
  console.log('The database schema and content are up to date.');
});
