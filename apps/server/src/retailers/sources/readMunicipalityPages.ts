import { setTimeout as sleep } from 'node:timers/promises';

import { describeError } from '../../describeError';
import { MUNICIPALITY_SEATS, type MunicipalitySeat } from '../../geography/municipalitySeats';
import { Refusal } from '../../Refusal';
import type { ListRow } from '../reading/listLayout';
import { readList } from '../reading/readList';

import { readDocument, type DocumentAddress } from './readDocument';
import { addPart, emptyList, type SourceList } from './SourceList';

const PLACEHOLDERS = {
  '{district}': 'districtCode',
  '{districtName}': 'districtName',
  '{municipality}': 'code',
  '{municipalityName}': 'name',
} as const;
const LONGEST_REST_MS = 2000;
/** A site that fails this many pages in a row, for this long, is down or wants no more. */
const OUTAGE = { pages: 10, ms: 30_000 };

export const hasPlaceholders = ({ location, form = '' }: DocumentAddress): boolean =>
  Object.keys(PLACEHOLDERS).some((placeholder) => (location + form).includes(placeholder));

const fillIn = (template: string, seat: MunicipalitySeat): string =>
  Object.entries(PLACEHOLDERS).reduce(
    (text, [placeholder, field]) => text.replaceAll(placeholder, encodeURIComponent(seat[field])),
    template,
  );

async function readPage(template: DocumentAddress, seat: MunicipalitySeat): Promise<ListRow[]> {
  const address = {
    location: fillIn(template.location, seat),
    form: template.form && fillIn(template.form, seat),
  };
  const rows = await readDocument(`the page of ${seat.name} (${seat.code})`, address, readList);
  // By name, since a site that is asked by name gives both Lagoas the same page.
  for (const { fields } of rows) fields.municipality ??= seat.name;
  return rows;
}

export async function readMunicipalityPages(
  template: DocumentAddress,
  onProgress: (step: string) => void,
): Promise<SourceList> {
  if (!`${template.location}${template.form}`.includes('{municipality')) {
    throw new Refusal(
      'Pages are fetched by municipality: add {municipality} or {municipalityName} to RETAILERS_SOURCE or RETAILERS_FORM.',
    );
  }
  const list = emptyList();
  let lastGood = { index: -1, at: Date.now() };
  for (const [index, seat] of MUNICIPALITY_SEATS.entries()) {
    const askedAt = Date.now();
    if (index - lastGood.index > OUTAGE.pages && askedAt - lastGood.at > OUTAGE.ms) {
      const reason = `Asked for no more pages after ${OUTAGE.pages} or more had failed in a row.`;
      list.failedPages.push({ municipalityCode: seat.code, reason });
      continue;
    }
    onProgress(`Fetching page ${index + 1} of ${MUNICIPALITY_SEATS.length}: ${seat.name}`);
    const rows = await readPage(template, seat).catch((error: unknown) => {
      list.failedPages.push({ municipalityCode: seat.code, reason: describeError(error) });
    });
    if (rows) {
      addPart(list, seat.name, rows);
      lastGood = { index, at: askedAt };
    }
    // The site rests for as long as it worked, so one that struggles is asked less often.
    await sleep(Math.min(Date.now() - askedAt, LONGEST_REST_MS));
  }
  if (list.failedPages.length === MUNICIPALITY_SEATS.length) {
    throw new Refusal(`No page could be read, so nothing changed. ${list.failedPages[0]?.reason}`);
  }
  return list;
}
