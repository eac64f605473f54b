import type { SignalAuth, Signals } from '@sorte-perto/domain/push';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';

/** After an outage, phones come back spread over this long. */
const LONGEST_RECONNECT_DELAY_MS = 30_000;

type Listeners = Record<keyof Signals, () => void>;

/** Keeps a socket open while the app is in view. Returns its own undo. */
export function listenForSignals(url: string, auth: SignalAuth, listeners: Listeners): () => void {
  const socket: Socket<Signals> = io(url, {
    auth,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: LONGEST_RECONNECT_DELAY_MS,
  });
  socket.on('changed', listeners.changed).on('published', listeners.published);
  // Either may have been missed while disconnected.
  socket.on('connect', listeners.changed).on('connect', listeners.published);

  const followApp = (state: string): void =>
    void (state === 'background' ? socket.disconnect() : socket.connect());
  const following = AppState.addEventListener('change', followApp);
  followApp(AppState.currentState);

  return () => {
    following.remove();
    socket.disconnect();
  };
}
