import { GAME_IDS, type GameId } from '@sorte-perto/domain/games';
import { Argument, type Command } from 'commander';

import { printOutcome } from '../jobs/printOutcome';
import { withJobLock } from '../jobs/withJobLock';
import { runCommand, type CommandContext } from '../runCommand';

// Each command loads its own code, so that the others start quickly.

async function ingestNow(context: CommandContext, game?: GameId): Promise<void> {
  const { ingestDraws } = await import('./ingestDraws');
  const report = await withJobLock(context.db, 'draws', () => ingestDraws(context, game && [game]));
  for (const outcome of report.games) printOutcome(outcome.game, outcome);
  if (!report.ok) process.exitCode = 1;
}

async function importFile({ db }: CommandContext, path: string): Promise<void> {
  const { importDrawsFile } = await import('./importDrawsFile');
  const outcome = await importDrawsFile(db, path);
  printOutcome('import', outcome);
  if (!outcome.ok) process.exitCode = 1;
}

export function addDrawCommands(program: Command, ingest: Command): void {
  ingest
    .command('draws')
    .description("Read the operator's result pages")
    .addArgument(new Argument('[game]', 'only this game').choices(GAME_IDS))
    .action((game?: GameId) => runCommand((context) => ingestNow(context, game)));

  program
    .command('import')
    .description('Load data from a file')
    .command('draws')
    .description('Validate and publish old history or a test draw')
    .argument('<file>', 'a JSON array of draws')
    .action((path: string) => runCommand((context) => importFile(context, path)));
}
