import { metresBetween, type Point } from '@sorte-perto/domain/distance';

import type { MunicipalitySeat } from '../../geography/municipalitySeats';
import { isFullPostcode } from '../cleaning/postalAddress';
import { groupBy } from '../groupBy';

import { isNearSeat } from './isNearSeat';

export interface PostcodePoint extends Point {
  postcode: string;
}

const prefixOf = (postcode: string): string => postcode.slice(0, 4);

/** The median on each axis, which a few misplaced rows do not move. */
function middleOf(points: Point[]): Point | undefined {
  const median = (axis: keyof Point): number | undefined =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[Math.floor(points.length / 2)];
  const [lat, lng] = [median('lat'), median('lng')];
  return lat && lng ? { lat, lng } : undefined;
}

/** Where postcodes are. Each answer leaves out the rows that are far from the given seat. */
export class PostcodeTable {
  private readonly points: Map<string, Point[]>;
  private readonly answers = new Map<string, Point | undefined>();

  constructor(rows: PostcodePoint[]) {
    this.points = groupBy(rows, ({ postcode }) => [postcode, prefixOf(postcode)]);
  }

  /** Of rows that conflict, the one nearest to the rest of the postcode's area. */
  street(postcode: string, seat: MunicipalitySeat): Point | undefined {
    const middle = this.area(postcode, seat);
    if (!middle || !isFullPostcode(postcode)) return undefined;
    return this.choose(postcode, seat, (points) =>
      points.sort((a, b) => metresBetween(a, middle) - metresBetween(b, middle)).at(0),
    );
  }

  /** The middle of all the postcodes with the same first four digits. */
  area(postcode: string, seat: MunicipalitySeat): Point | undefined {
    return this.choose(prefixOf(postcode), seat, middleOf);
  }

  private choose(
    code: string,
    seat: MunicipalitySeat,
    chooseFrom: (points: Point[]) => Point | undefined,
  ): Point | undefined {
    const points = this.points.get(code);
    if (!points) return undefined;
    const question = `${code} in ${seat.code}`;
    if (!this.answers.has(question)) {
      const chosen = chooseFrom(points.filter((point) => isNearSeat(point, seat)));
      this.answers.set(question, chosen && isNearSeat(chosen, seat) ? chosen : undefined);
    }
    return this.answers.get(question);
  }
}
