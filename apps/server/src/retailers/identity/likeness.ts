import type { ShopDetails } from '../shop';

import { readAddress, type Address } from './addresses';
import { nameLikeness, readName, type Name } from './names';
import {
  areFarApart,
  mayShareVillage,
  shareFullPostcode,
  shareLocality,
  sharePhone,
  shareSpot,
} from './whereabouts';
import { wordingKeyOf } from './wordingKey';
import { compareWords } from './words';

/** A shop's wording, taken apart for comparing. */
export interface Profile<Details extends ShopDetails = ShopDetails> {
  details: Details;
  wordingKey: string;
  name: Name;
  address: Address;
}

export const profileOf = <Details extends ShopDetails>(
  details: Details,
  wordingKey = wordingKeyOf(details),
): Profile<Details> => ({
  details,
  wordingKey,
  name: readName(details.name),
  address: readAddress(details.address),
});

function shareStreet(first: Profile, second: Profile): boolean {
  const [a, b] = [first.details, second.details];
  const { shared, added } = compareWords(first.address.street, second.address.street);
  // A road such as "EN 125" has no words, only numbers.
  const isSameWording = added && (shared.length > 0 || added.length === 0);
  if (shareFullPostcode(a, b) || shareSpot(a, b)) {
    const phonesDiffer = a.phone && b.phone && !sharePhone(a, b);
    return isSameWording || shared.length > 0 || !(phonesDiffer || areFarApart(a, b));
  }
  return !!isSameWording && mayShareVillage(a, b) && !areFarApart(a, b);
}

/**
 * 0 for two shops, and more the surer it is that they are one. It takes the same name at the same
 * door: a shared address and phone are not enough, since the next tenant inherits both.
 */
export function likeness(a: Profile, b: Profile): number {
  const addedToDoor = compareWords(a.address.door, b.address.door).added;
  if (!addedToDoor) return 0;
  const isSameWording = a.wordingKey === b.wordingKey;
  const name = nameLikeness(a.name, b.name, a.details.locality);
  if (!isSameWording && !(name && shareStreet(a, b))) return 0;

  const strongestFirst = [
    isSameWording,
    name > 1,
    addedToDoor.length === 0,
    name > 2,
    ...[sharePhone, shareFullPostcode, shareSpot, shareLocality].map((test) =>
      test(a.details, b.details),
    ),
    a.details.locality === b.details.locality,
    a.details.active === b.details.active,
  ];
  return strongestFirst.reduce((score, agrees) => score * 2 + Number(agrees), 1);
}
