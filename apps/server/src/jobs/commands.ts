import type { Command } from 'commander';

import { runCommand, type CommandContext } from '../runCommand';
import { runService } from '../runService';

const work = (): Promise<void> =>
  runService({
    // Far longer than any job, which holds a connection for its lock.
    stallMs: 30 * 60_000,
    survives: ['unhandledRejection'],
    async start(context) {
      const { startWorker } = await import('./startWorker');
      return { ...(await startWorker(context)), greeting: 'The worker is running.' };
    },
  });

async function showStatus(context: CommandContext): Promise<void> {
  const { readStatus } = await import('./readStatus');
  const findings = await readStatus(context, new Date());
  for (const { subject, text } of findings) console.log(`${subject.padEnd(20)}${text}`);

  const troubled = findings.filter(({ ok }) => !ok).map(({ subject }) => subject);
  console.log(troubled.length > 0 ? `\nNeeds attention: ${troubled.join(', ')}` : '\nAll is well.');
  if (troubled.length > 0) process.exitCode = 1;
}

export function addJobCommands(program: Command): void {
  program.command('work').description('Run the scheduled jobs until stopped').action(work);
  program
    .command('status')
    .description("Show each job's last outcome, each game's newest draw and what is overdue")
    .action(() => runCommand(showStatus));
}
