/** The time in milliseconds, a dash and a random tail. Unique on one phone, and no secret. */
export const uniqueId = (): string => `${Date.now()}-${Math.random().toString(36).slice(2, 8)}`;
