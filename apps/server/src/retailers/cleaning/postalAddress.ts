import type { ListRow } from '../reading/listLayout';

import { readableCase } from './readableCase';
import { tidyAddress, tidyText } from './tidyText';

/** "2580-017", "2580 - 017 ABRIGADA", "2580017" or "2580", perhaps as a spreadsheet's number. */
const POSTCODE_CELL =
  /^(?:PT?-)?([1-9]\d{3})(?:[\s\p{Pd}−./_]*(\d{3}))?(?:[.,]0)?[\s\p{Pd},]*(\p{L}.*)?$/u;
const POSTCODE_AFTER_ADDRESS = /^(.*[^\s,-])[\s,-]+([1-9]\d{3} ?- ?\d{3}(?!\d).*)$/;
const UNKNOWN_STREET = '000';

/** Whether the postcode names a street, and not only a town. */
export const isFullPostcode = (postcode: string): boolean => !postcode.endsWith(UNKNOWN_STREET);

export interface PostalAddress {
  address: string;
  /** Empty when it is missing or invalid. */
  postcode: string;
  locality: string;
}

function splitStreetAndPostcode(fields: ListRow['fields']): [street: string, postcode: string] {
  const address = tidyAddress(fields.address ?? '');
  const postcode = tidyText(fields.postcode);
  const ending = tidyText(fields.postcodeEnding);
  if (postcode.length === 4 && ending) return [address, postcode + ending.padStart(3, '0')];
  if (postcode) return [address, postcode];
  const [, street = address, rest = ''] = POSTCODE_AFTER_ADDRESS.exec(address) ?? [];
  return [street, rest];
}

export function readPostalAddress(fields: ListRow['fields']): PostalAddress {
  const [street, postcode] = splitStreetAndPostcode(fields);
  const [, prefix, ending = UNKNOWN_STREET, locality = ''] = POSTCODE_CELL.exec(postcode) ?? [];
  const door = tidyText(fields.door);
  return {
    address: readableCase(street && door ? `${street}, ${door}` : street),
    postcode: prefix ? `${prefix}-${ending}` : '',
    locality: readableCase(tidyAddress(fields.locality ?? '') || locality),
  };
}
