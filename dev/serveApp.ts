import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { Refusal } from '@sorte-perto/server/Refusal';

import { EXPO_CLI, expoOptions } from './expoCli';
import { fail } from './fail';

const APP_PORT = Number(process.env.APP_PORT || 8081);
export const APP_ORIGINS = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${APP_PORT}`);

/** Expo would offer another port, in a prompt that nobody sees. */
export async function requireAppPort(): Promise<void> {
  const probe = createServer().listen(APP_PORT);
  await once(probe, 'listening').catch(() => {
    throw new Refusal(`Port ${APP_PORT} is taken. Free it, or set APP_PORT to another.`);
  });
  await once(probe.close(), 'close');
}

/** Starts Expo's dev server, and resolves to its address once the app is bundled. */
export async function serveApp(publicSettings: Record<string, string>): Promise<string> {
  const command = [EXPO_CLI, 'start', '--localhost', '--port', String(APP_PORT)];
  const expo = spawn(process.execPath, command, expoOptions(publicSettings));
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => code && fail("Expo's dev server stopped."));

  const address = `http://localhost:${APP_PORT}`;
  const readPage = (): Promise<string> =>
    fetch(address).then(
      (reply) => reply.text(),
      () => setTimeout(250).then(readPage),
    );
  const bundlePath = (await readPage()).match(/<script src="([^"]+)"/)?.[1] ?? '';
  await (await fetch(address + bundlePath)).arrayBuffer();
  return address;
}
