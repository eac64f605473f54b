import { addDays, type Day } from './days';

const DUTY_FREE_CENTS = 500_000;
const DUTY_RATE = 0.2;
const CLAIM_DAYS = 90;

export const toCents = (euros: number): number => Math.round(euros * 100);

/** Stamp duty falls only on the part of a prize above €5,000. */
export function afterStampDuty(euros: number): number {
  const cents = toCents(euros);
  return (cents - Math.round(Math.max(0, cents - DUTY_FREE_CENTS) * DUTY_RATE)) / 100;
}

export const lastClaimDay = (drawDate: Day): Day => addDays(drawDate, CLAIM_DAYS);

export type PayoutPlace = 'retailer' | 'transfer' | 'transferWithId' | 'gamesDepartment';

export function payoutPlace(euros: number): PayoutPlace {
  if (euros <= 150) return 'retailer';
  if (euros < 2000) return 'transfer';
  return euros < 5000 ? 'transferWithId' : 'gamesDepartment';
}

export interface Share {
  people: number;
  euros: number;
}

/** Exact to the cent: some people get one cent more than the others. */
export function splitAmong(euros: number, people: number): Share[] {
  const cents = toCents(euros);
  const each = Math.floor(cents / people);
  const withExtraCent = cents % people;
  return [
    { people: withExtraCent, euros: (each + 1) / 100 },
    { people: people - withExtraCent, euros: each / 100 },
  ].filter((share) => share.people > 0);
}
