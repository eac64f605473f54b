import { loadBuffer, type CheerioAPI } from 'cheerio';

import type { Reply } from '../../http/politeClient';

export type Page = CheerioAPI;
export type Elements = ReturnType<ReturnType<Page['root']>['find']>;

/** The operator's tables are lists: a `ul` is a row and each `li` a cell. */
export interface Row {
  element: Elements;
  cells: string[];
}

export const encodingOf = ({ contentType }: Reply): { transportLayerEncodingLabel?: string } => ({
  transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
});

export function loadPage(reply: Reply): Page {
  const page = loadBuffer(reply.bytes, {
    encoding: encodingOf(reply),
    sourceCodeLocationInfo: true,
  });
  page('br').replaceWith(' ');
  return page;
}

export const textOf = (element: Elements): string => element.text().replace(/\s+/g, ' ').trim();

export const rowsOf = (page: Page, lists: Elements): Row[] =>
  lists.toArray().map((list) => {
    const element = page(list);
    const cells = element.children('li').toArray();
    return { element, cells: cells.map((cell) => textOf(page(cell))) };
  });

const hasEndTag = (elements: Elements): boolean =>
  elements.toArray().some((element) => element.sourceCodeLocation?.endTag);

/**
 * Whether the page itself closed the element, or one around it. The parser closes whatever a cut
 * left open, and would turn a star 12 into a valid 1. The ends of `body` and `html` do not count,
 * since a server that fails halfway may still send them.
 */
export const isWhole = (element: Elements): boolean =>
  hasEndTag(element) || hasEndTag(element.parentsUntil('body'));

/** Whether the page stops inside an element, so that something may be missing from it. */
export function isCutShort(page: Page): boolean {
  if (hasEndTag(page('html, body'))) return false;
  const last = page('body').children('div, form, ul, span').last();
  return last.length > 0 && !hasEndTag(last);
}
