import { z } from 'zod';

import { describeError } from '../../describeError';
import { Refusal } from '../../Refusal';

import { checkRowCount } from './limits';
import { LIST_LAYOUT, type ListField, type ListRow } from './listLayout';
import { findColumns, pickFields, type Columns } from './table';

/** An array of retailers, or a reply of our own sync API. */
const listSchema = z.union([
  z.unknown().array(),
  z.object({ retailers: z.unknown().array() }).transform(({ retailers }) => retailers),
]);

function asCell(value: unknown): string {
  if (Array.isArray(value)) return value.map(asCell).join(', ');
  return typeof value === 'object' ? '' : String(value);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal(`its JSON is broken: ${describeError(error).replace(/\s+/g, ' ')}`);
  }
}

export function readJson(text: string): ListRow[] {
  const { data: items } = listSchema.safeParse(parseJson(text));
  if (!items) throw new Refusal('its JSON is neither an array nor { "retailers": [...] }.');
  checkRowCount(items.length, LIST_LAYOUT.maxRows);

  const columnsByShape = new Map<string, Columns<ListField>>();
  return items.map((item, index) => {
    const record = typeof item === 'object' && item ? item : {};
    const keys = Object.keys(record);
    const shape = keys.join('\n');
    const columns = columnsByShape.get(shape) ?? findColumns(keys, LIST_LAYOUT);
    columnsByShape.set(shape, columns);
    const fields = pickFields(Object.values(record).map(asCell), columns);
    return { where: `item ${index + 1}`, fields };
  });
}
