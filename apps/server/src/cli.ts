import { Command } from 'commander';

import { addApiCommands } from './api/commands';
import { addDatabaseCommands } from './database/commands';
import { describeError } from './describeError';
import { addDrawCommands } from './draws/commands';
import { addJobCommands } from './jobs/commands';
import { addRetailerCommands } from './retailers/commands';

const program = new Command('server').description('The Sorte Perto server').showHelpAfterError();
const ingest = program.command('ingest').description('Run one job now');

addDatabaseCommands(program);
addApiCommands(program);
addJobCommands(program);
addDrawCommands(program, ingest);
addRetailerCommands(ingest);

program.parseAsync().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
