import { Refusal } from '../../Refusal';

const MEGABYTE = 1024 * 1024;

/** The real list has about 5,000 rows in under 1 MB. */
export const MAX_LIST_ROWS = 150_000;
/** Portugal has about 200,000 postcodes, and some tables give a row to each street of one. */
export const MAX_POSTCODE_ROWS = 500_000;
export const MAX_FILE_BYTES = 50 * MEGABYTE;
/** About what `MAX_LIST_ROWS` take in a workbook, whose rows cannot be counted before it is read. */
export const MAX_UNPACKED_BYTES = 64 * MEGABYTE;

export function checkRowCount(count: number, limit: number, subject = 'it'): void {
  if (count > limit) {
    throw new Refusal(`${subject} passes the limit of ${limit.toLocaleString('en')} rows.`);
  }
}

export function checkSize(bytes: number, limit: number, subject = 'it'): void {
  if (bytes > limit) throw new Refusal(`${subject} passes the limit of ${limit / MEGABYTE} MB.`);
}
