import { load } from 'cheerio/slim';

import { Refusal } from '../../Refusal';

import type { ListRow } from './listLayout';

/** Stands for a `br`, since line breaks in the markup mean nothing. */
const LINE_BREAK = '\u2028';
const CONTACT_LINE = /^(?:tel|tlm|tlf|fax)[^\d:]{0,12}(?::|[\d +]{9})/i;
const POSTCODE_LINE = /^\d{4}(?!\d)/;

function fieldsOfLines(lines: string[]): ListRow['fields'] {
  const place = lines.filter((line) => line && !CONTACT_LINE.test(line));
  const postcodeAt = place.findLastIndex((line) => POSTCODE_LINE.test(line));
  return {
    address: (postcodeAt < 0 ? place.slice(0, 1) : place.slice(0, postcodeAt)).join('\n'),
    postcode: place[postcodeAt],
    phone: lines.filter((line) => CONTACT_LINE.test(line)).join(' / '),
  };
}

/** A result page of the operator's "Pontos de Venda" search. */
export function readListingPage(html: string): ListRow[] {
  const $ = load(html);
  const list = $('ul.salePointSearch3');
  // An error page can come with status 200, and must not read as a place with no shops.
  if (!list.length) throw new Refusal('the page has no list of shops (ul.salePointSearch3).');
  return list
    .children('li')
    .toArray()
    .map((item, index) => {
      const text = $(item).find('span.text').append(LINE_BREAK);
      text.find('br').replaceWith(LINE_BREAK);
      const lines = text
        .text()
        .split(LINE_BREAK)
        .map((line) => line.replace(/\s+/g, ' ').trim());
      const name = $(item).find('span.title').text();
      return { where: `item ${index + 1}`, fields: { name, ...fieldsOfLines(lines) } };
    });
}
