import type { Municipality } from '@sorte-perto/domain/retailer';

import type { RetailerColumns, Row } from './retailerColumns';
import { searchableText, searchTerms } from './searchText';

/** A few milliseconds of folding on a slow phone. */
const ROWS_PER_STEP = 250;

/** Folds each retailer's text once, so that a keystroke only compares plain strings. */
export class SearchIndex {
  private readonly rowTexts: string[] = [];
  private readonly placeTexts: string[] = [];
  private areaTexts: Map<string, string> | null = null;

  constructor(
    private readonly columns: RetailerColumns,
    private readonly areas: Municipality[],
  ) {}

  /** Returns whether rows are left. */
  indexMore(): boolean {
    const { name, address, postcode, place } = this.columns;
    const end = Math.min(name.length, this.rowTexts.length + ROWS_PER_STEP);
    for (let row = this.rowTexts.length; row < end; row++) {
      const own = searchableText(`${name[row]} ${address[row]} ${postcode[row]!.replace('-', '')}`);
      // `join` gives a flat string; `+` would leave the joining to the first keystroke.
      this.rowTexts.push([own, this.placeText(place[row]!)].join(''));
    }
    return end < name.length;
  }

  retailers(query: string, among: Row[]): Row[] {
    while (this.indexMore());
    const texts = this.rowTexts;
    return searchTerms(query)
      .sort((a, b) => b.length - a.length)
      .reduce((rows, term) => rows.filter((row) => texts[row]!.includes(term)), among);
  }

  /** The shortest name first, since it is the closest match. */
  municipalities(query: string): Municipality[] {
    const terms = searchTerms(query);
    if (terms.length === 0) return [];
    return this.areas
      .filter(({ code }) => terms.every((term) => this.areaText(code).includes(term)))
      .sort((a, b) => a.name.length - b.name.length);
  }

  private placeText(place: number): string {
    const [locality, municipalityCode] = this.columns.shared.places[place]!;
    return (this.placeTexts[place] ??= searchableText(locality) + this.areaText(municipalityCode));
  }

  private areaText(code: string): string {
    this.areaTexts ??= new Map(this.areas.map((area) => [area.code, searchableText(area.name)]));
    return this.areaTexts.get(code) ?? '';
  }
}
