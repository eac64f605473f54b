import { unzipSync } from 'fflate';
import readSheets, { type Sheet } from 'read-excel-file/node';

import { Refusal } from '../../Refusal';

import { checkSize, MAX_UNPACKED_BYTES } from './limits';
import { rowsOfTables, Table, type Layout, type Row } from './table';

const ZIP_SIGNATURE = 'PK\x03\x04';

export const isWorkbook = (bytes: Buffer): boolean =>
  bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;

/** From the archive's index, with nothing unpacked. */
function unpackedSize(bytes: Buffer): number {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  return total;
}

async function openWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkSize(unpackedSize(bytes), MAX_UNPACKED_BYTES, 'unpacked, it');
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('it is damaged, or not XLSX. Save it again as XLSX or CSV.', {
      cause: error,
    });
  }
}

export async function readWorkbook<Field extends string>(
  bytes: Buffer,
  layout: Layout<Field>,
): Promise<Row<Field>[]> {
  const sheets = await openWorkbook(bytes);
  const tables = sheets.map(({ sheet, data }) => {
    const table = new Table(layout);
    const onSheet = sheets.length > 1 ? `sheet ${sheet}, ` : '';
    data.forEach((values, index) => {
      const cells = values.map((value) => String(value ?? ''));
      table.add(`${onSheet}line ${index + 1}`, cells);
    });
    return table;
  });
  return rowsOfTables(tables, layout);
}
