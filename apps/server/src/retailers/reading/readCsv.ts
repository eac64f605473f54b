import { parse } from 'papaparse';

import { Refusal } from '../../Refusal';

import {
  findColumns,
  MAX_ROWS_ABOVE_HEADER,
  rowsOfTables,
  Table,
  type Layout,
  type Row,
} from './table';

const LONGEST_HEADER = 5000;

/** Only the header shows it reliably: titles, addresses and decimals are full of commas. */
function separatorOfHeader(text: string, layout: Layout<string>): string | undefined {
  return text
    .split('\n', MAX_ROWS_ABOVE_HEADER + 1)
    .map((line) => parse<string[]>(line.slice(0, LONGEST_HEADER)))
    .find(({ data: [cells = []] }) => findColumns(cells, layout).size > 1)?.meta.delimiter;
}

const countLineBreaks = (cells: string[]): number =>
  cells.reduce((sum, cell) => (cell.includes('\n') ? sum + cell.split('\n').length - 1 : sum), 0);

export function readCsv<Field extends string>(saved: string, layout: Layout<Field>): Row<Field>[] {
  const text = saved.replace(/\r+\n|\r/g, '\n');
  const table = new Table(layout);
  let line = 1;
  parse<string[]>(text, {
    delimiter: separatorOfHeader(text, layout),
    step: ({ data: cells, errors }) => {
      const lineBreaks = countLineBreaks(cells);
      // The quote has swallowed other rows, whose shops would seem to have left the list.
      if (errors.length && lineBreaks) {
        throw new Refusal(`a quotation mark on line ${line} is out of place or never closed.`);
      }
      table.add(`line ${line}`, cells, errors.length > 0);
      line += 1 + lineBreaks;
    },
  });
  return rowsOfTables([table], layout);
}
