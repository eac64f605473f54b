import { hash } from 'node:crypto';

/** Stands for the secret id inside the server, so that no query, log or backup can hold one. */
export const subscriptionKey = (id: string): string => hash('sha256', id, 'base64url');

export const bearerKey = ({ authorization }: { authorization: string }): string =>
  subscriptionKey(authorization.slice('Bearer '.length));
