import type { Command } from 'commander';

import { runCommand } from '../runCommand';

import { startNewDataset } from './dataset';
import { migrate } from './migrate';

export function addDatabaseCommands(program: Command): void {
  program
    .command('migrate')
    .description('Apply migrations and seed the municipalities')
    .action(() =>
      runCommand(async ({ db }) => {
        await migrate(db);
        console.log('The database is up to date.');
      }),
    );

  program
    .command('new-dataset')
    .description('Make every phone download afresh, as after restoring a backup')
    .action(() =>
      runCommand(async ({ db }) => {
        console.log(`The dataset is now ${await startNewDataset(db)}.`);
      }),
    );
}
