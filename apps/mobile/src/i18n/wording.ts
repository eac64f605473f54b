import { addDays, type Day } from '@sorte-perto/domain/days';
import type { Language } from '@sorte-perto/domain/player';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { enGB } from 'date-fns/locale/en-GB';
import { pt } from 'date-fns/locale/pt';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { i18n, LOCALE_TAGS } from './i18n';

/** Strings and formats of one language, for screens, alerts and shared text alike. */
export interface Wording {
  t: TFunction;
  count: (value: number) => string;
  ordinal: (rank: number) => string;
  euros: (amount: number) => string;
  distance: (metres: number) => string;
  day: (day: Day, style: 'short' | 'dayAndMonth' | 'date' | 'full') => string;
  weekday: (weekday: number) => string;
  time: (instant: string) => string;
  list: (items: string[]) => string;
}

const A_SUNDAY = '2023-01-01';

function createWording(language: Language): Wording {
  const tag = LOCALE_TAGS[language];
  const t = i18n.getFixedT(tag);
  const locale = { pt, en: enGB }[language];
  const dated = (iso: string, pattern: string): string =>
    format(parseISO(iso), pattern, { locale });
  const numbers = (decimals: number, options?: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(tag, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
      ...options,
    });
  const whole = numbers(0);
  const tenths = numbers(1);
  const wholeEuros = numbers(0, { style: 'currency', currency: 'EUR' });
  const eurosAndCents = numbers(2, { style: 'currency', currency: 'EUR' });

  return {
    t,
    count: (value) => whole.format(value),
    ordinal: (rank) => locale.localize.ordinalNumber(rank).replace('º', '.º'),
    euros: (amount) => (Number.isInteger(amount) ? wholeEuros : eurosAndCents).format(amount),
    distance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000 ? `${rounded} m` : `${tenths.format(metres / 1000)} km`;
    },
    day: (day, style) => dated(day, t(`dates.${style}`)),
    weekday: (weekday) => dated(addDays(A_SUNDAY, weekday), t('dates.weekday')),
    time: (instant) =>
      dated(instant, t(isToday(parseISO(instant)) ? 'dates.timeToday' : 'dates.timeEarlier')),
    list: (items) =>
      items.length < 2
        ? items.join('')
        : t('common.and', { rest: items.slice(0, -1).join(', '), last: items[items.length - 1] }),
  };
}

/** Number formats are costly to make on Android. */
const wordings: Partial<Record<Language, Wording>> = {};

export const wordingFor = (language: Language): Wording =>
  (wordings[language] ??= createWording(language));
