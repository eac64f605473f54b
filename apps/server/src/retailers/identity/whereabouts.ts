import { metresBetween } from '@sorte-perto/domain/distance';

import { isFullPostcode } from '../cleaning/postalAddress';
import type { ShopDetails } from '../shop';

import { compareWords, wordsOf } from './words';

/** Two readings of one door differ by less than the first, and never by the second. */
const SAME_SPOT_METRES = 75;
const FAR_APART_METRES = 1000;

type Test = (a: ShopDetails, b: ShopDetails) => boolean;

const areExact: Test = (a, b) => a.precision === 'exact' && b.precision === 'exact';

export const shareSpot: Test = (a, b) => areExact(a, b) && metresBetween(a, b) < SAME_SPOT_METRES;

export const areFarApart: Test = (a, b) => areExact(a, b) && metresBetween(a, b) > FAR_APART_METRES;

export const sharePhone: Test = (a, b) => a.phone !== null && a.phone === b.phone;

export const shareFullPostcode: Test = (a, b) =>
  a.postcode === b.postcode && isFullPostcode(a.postcode);

export const shareLocality: Test = (a, b) =>
  a.locality === b.locality || !!compareWords(wordsOf(a.locality), wordsOf(b.locality)).added;

/** Every village has a Rua da Igreja, so a street's name needs one of these beside it. */
export const mayShareVillage: Test = (a, b) =>
  [shareFullPostcode, sharePhone, shareSpot, shareLocality].some((test) => test(a, b));
