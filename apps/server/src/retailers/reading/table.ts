import { foldedWords } from '@sorte-perto/domain/fold';

import { Refusal } from '../../Refusal';

import { checkRowCount } from './limits';

/** The columns that we look for in a table. */
export interface Layout<Field extends string> {
  /** Each field's headings. Where a table has several, the earliest with a value counts. */
  headings: Record<Field, readonly string[]>;
  required: readonly NoInfer<Field>[];
  maxRows: number;
}

export interface Row<Field extends string> {
  where: string;
  fields: Partial<Record<Field, string>>;
  /** Set when the cells do not line up with the header, so that `fields` cannot be trusted. */
  damage?: { reason: string; cells: string[] };
}

export type Columns<Field extends string> = Map<Field, number[]>;

const FILLER_WORD = /^d[aeo]s?$/;
const NOTE_IN_BRACKETS = /[([][^([\])]*[)\]]/g;

const headingKey = (heading: string): string =>
  foldedWords(heading.replace(NOTE_IN_BRACKETS, ''))
    .filter((word) => !FILLER_WORD.test(word))
    .join('');

const hasText = (cell: string | undefined): boolean => Boolean(cell?.trim());

export function findColumns<Field extends string>(
  cells: readonly string[],
  { headings }: Layout<Field>,
): Columns<Field> {
  const keys = cells.map(headingKey);
  const columns: Columns<Field> = new Map();
  for (const field in headings) {
    const indexes = headings[field]
      .map(headingKey)
      .flatMap((wanted) => keys.flatMap((key, index) => (key === wanted ? index : [])));
    if (indexes.length) columns.set(field, indexes);
  }
  return columns;
}

export function pickFields<Field extends string>(
  cells: readonly string[],
  columns: Columns<Field>,
): Row<Field>['fields'] {
  const fields: Row<Field>['fields'] = {};
  for (const [field, indexes] of columns) {
    fields[field] = indexes.map((index) => cells[index]).find(hasText);
  }
  return fields;
}

/** Titles and notes may fill this many rows above the header. */
export const MAX_ROWS_ABOVE_HEADER = 50;

/** Takes the lines of one sheet or file in order, and keeps those under its header. */
export class Table<Field extends string> {
  readonly rows: Row<Field>[] = [];
  /** The required columns that the most header-like line so far has not got. */
  lacking: readonly Field[];
  private header: string[] = [];
  private columns: Columns<Field> = new Map();
  private linesAboveHeader = 0;

  constructor(private readonly layout: Layout<Field>) {
    this.lacking = layout.required;
  }

  add(where: string, cells: string[], hasStrayQuote = false): void {
    if (!cells.some(hasText)) return;
    if (this.lacking.length) return this.tryAsHeader(cells);
    // A header comes again after a page break, or where files were joined.
    if (this.header.every((heading, index) => heading.trim() === cells[index]?.trim())) return;

    const row: Row<Field> = { where, fields: pickFields(cells, this.columns) };
    if (cells.slice(this.header.length).some(hasText)) {
      const counts = `${cells.length} cells under ${this.header.length} headings`;
      row.damage = { reason: `${counts}; put quotes round a value with a separator in it`, cells };
    } else if (hasStrayQuote && cells.length < this.header.length) {
      row.damage = { reason: 'a quotation mark inside a value must be written twice ("")', cells };
    }
    checkRowCount(this.rows.push(row), this.layout.maxRows);
  }

  private tryAsHeader(cells: string[]): void {
    if (this.linesAboveHeader++ > MAX_ROWS_ABOVE_HEADER) return;
    this.header = cells;
    this.columns = findColumns(cells, this.layout);
    const lacking = this.layout.required.filter((field) => !this.columns.has(field));
    if (lacking.length < this.lacking.length) this.lacking = lacking;
  }
}

/** The rows of every table that has the header. A workbook's other sheets are notes. */
export function rowsOfTables<Field extends string>(
  tables: Table<Field>[],
  layout: Layout<Field>,
): Row<Field>[] {
  const [lacking = layout.required] = tables
    .map((table) => table.lacking)
    .sort((a, b) => a.length - b.length);
  if (!lacking.length) return tables.flatMap((table) => table.rows);
  const wanted = lacking.map((field) => layout.headings[field].slice(0, 2).join(' or '));
  throw new Refusal(`its header has no column called ${wanted.join(', nor ')}.`);
}
