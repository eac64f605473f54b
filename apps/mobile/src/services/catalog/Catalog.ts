import type { Point } from '@sorte-perto/domain/distance';
import { SOLD_GAME_IDS, type SoldGameId } from '@sorte-perto/domain/games';
import type { District, Municipality, Retailer } from '@sorte-perto/domain/retailer';
import { around } from 'geokdbush';
import type KDBush from 'kdbush';

import { range } from '@/utils/lists';

import { retailerAt, type RetailerColumns, type Row } from './retailerColumns';
import { SearchIndex } from './SearchIndex';
import { buildSpatialIndex } from './spatialIndex';

interface CatalogData {
  columns: RetailerColumns;
  districts: District[];
  municipalities: Municipality[];
}

/** The active retailers and their areas, all in name order. Indexes are built when first needed. */
export class Catalog {
  readonly columns: RetailerColumns;
  readonly districts: District[];
  readonly municipalities: Municipality[];
  readonly rows: Row[];
  readonly search: SearchIndex;
  /** Empty when the data does not say what any retailer sells. */
  readonly soldGames: SoldGameId[];
  private builtSpatialIndex: KDBush | null = null;

  constructor({ columns, districts, municipalities }: CatalogData) {
    this.columns = columns;
    this.districts = districts;
    this.municipalities = municipalities;
    this.rows = range(columns.id.length);
    this.search = new SearchIndex(columns, municipalities);
    this.soldGames = SOLD_GAME_IDS.filter((game) =>
      columns.shared.traits.some(({ games }) => games.includes(game)),
    );
  }

  at(row: Row): Retailer {
    return retailerAt(this.columns, row);
  }

  retailer(id: string): Retailer | null {
    const row = this.columns.id.indexOf(id);
    return row < 0 ? null : this.at(row);
  }

  district(code: string): District | undefined {
    return this.districts.find((district) => district.code === code);
  }

  municipality(code: string): Municipality | undefined {
    return this.municipalities.find((municipality) => municipality.code === code);
  }

  inMunicipality(code: string): Row[] {
    const inside = this.columns.shared.places.map(([, municipality]) => municipality === code);
    return this.rows.filter((row) => inside[this.columns.place[row]!]);
  }

  /** A retailer whose games are unknown may well sell it, and stays. */
  selling(game: SoldGameId): Row[] {
    const { shared, traits } = this.columns;
    const sells = shared.traits.map(({ games }) => games.length === 0 || games.includes(game));
    return this.rows.filter((row) => sells[traits[row]!]);
  }

  /** The `count` rows of `among` that are closest to `origin`, closest first. */
  nearest(origin: Point, count: number, among: Row[] = this.rows): Row[] {
    const wanted = among === this.rows ? null : new Set(among);
    const rowOf = (id: number): Row => this.columns.spatialOrder[id]!;
    const isWanted = wanted ? (id: number): boolean => wanted.has(rowOf(id)) : undefined;
    const { lat, lng } = origin;
    return around(this.spatialIndex(), lng, lat, count, Infinity, isWanted).map(rowOf);
  }

  /** Builds the indexes in short steps, so that the first tap or keystroke finds them ready. */
  *prepare(): Generator<void> {
    this.spatialIndex();
    do yield;
    while (this.search.indexMore());
  }

  private spatialIndex(): KDBush {
    const { lat, lng, spatialOrder } = this.columns;
    return (this.builtSpatialIndex ??= buildSpatialIndex(lat, lng, spatialOrder));
  }
}
