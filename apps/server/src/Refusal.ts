/** A failure whose message says all that the reader needs, so it is printed without a stack. */
export class Refusal extends Error {}
