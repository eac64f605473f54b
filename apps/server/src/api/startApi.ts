import { listenForNotices } from '../database/listenForNotices';
import { requireMigrated } from '../database/migrate';
import { describeError } from '../describeError';
import { Refusal } from '../Refusal';
import type { CommandContext } from '../runCommand';

import { buildApi } from './buildApi';

export interface RunningApi {
  url: string;
  /** Finishes the requests under way. The database stays open for its owner to end. */
  close: () => Promise<void>;
}

export async function startApi({ settings, db }: CommandContext): Promise<RunningApi> {
  await requireMigrated(db);
  const { app, observer } = await buildApi({ settings, db });
  const listener = await listenForNotices(settings.DATABASE_URL, observer);
  app.addHook('onClose', listener.close);

  try {
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw new Refusal(
      `Cannot serve on port ${settings.PORT} (${describeError(error)}). Set another PORT or HOST.`,
    );
  }
}
