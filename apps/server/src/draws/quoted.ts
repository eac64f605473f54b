const LONGEST_QUOTE = 60;

/** Outside text as a message shows it: short, and with control characters escaped. */
export const quoted = (text: string): string =>
  JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
