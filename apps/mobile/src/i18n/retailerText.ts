import { metresBetween, type Point } from '@sorte-perto/domain/distance';
import { diallablePhone } from '@sorte-perto/domain/phone';
import type { Retailer } from '@sorte-perto/domain/retailer';

import { postalAddress, sharedMapLink } from '@/services/links/mapLinks';

import type { Wording } from './wording';

/** `+351213456789` in groups of three. */
export const spacedPhone = (phone: string): string => phone.replace(/\d{3}(?=\d)/g, '$& ');

export const retailerCount = ({ t, count }: Wording, value: number): string =>
  t('areas.retailers', { count: value, shown: count(value) });

export const distanceTo = ({ distance }: Wording, retailer: Retailer, from: Point): string =>
  `${retailer.precision === 'exact' ? '' : '≈ '}${distance(metresBetween(from, retailer))}`;

export function sharedRetailerText({ t }: Wording, retailer: Retailer): string {
  const phone = diallablePhone(retailer.phone);
  return [
    retailer.name,
    postalAddress(retailer),
    phone && t('retailer.phone', { phone }),
    sharedMapLink(retailer),
    retailer.precision !== 'exact' && t('retailer.approximate'),
  ]
    .filter(Boolean)
    .join('\n');
}
