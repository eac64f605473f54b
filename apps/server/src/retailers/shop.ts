import type { Retailer } from '@sorte-perto/domain/retailer';

export type Shop = Omit<Retailer, 'updatedAt'>;
export type ShopDetails = Omit<Shop, 'id'>;
export type StoredShops = ReadonlyMap<Shop['id'], Shop>;

/** A clean, placed row of the source, before it is known which shop it is. */
export interface ListedShop {
  where: string;
  /** Empty when the source gives none. */
  sourceId: string;
  wordingKey: string;
  details: ShopDetails;
}

/** Something that the report says about a row, a file or a page. */
export interface Remark {
  where: string;
  reason: string;
}

/** What could be read of a row. A missing or invalid value is empty. */
export interface Clues extends Pick<Shop, 'name' | 'address' | 'postcode' | 'phone'> {
  sourceId: string;
}

export interface RefusedRow extends Remark {
  clues: Clues;
}
