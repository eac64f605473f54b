import { connect, type Database } from './database/connect';
import { readSettings, type Settings } from './settings';

export interface CommandContext {
  settings: Settings;
  db: Database;
}

/** Gives a command its settings and database, and disconnects when it returns or throws. */
export async function runCommand(
  command: (context: CommandContext) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const db = await connect(settings.DATABASE_URL);
  try {
    await command({ settings, db });
  } finally {
    await db.$client.end();
  }
}
