import { cleanRows } from '../../src/retailers/cleaning/cleanRows';
import { mergeRepeats } from '../../src/retailers/cleaning/mergeRepeats';
import { PostcodeTable } from '../../src/retailers/placing/PostcodeTable';
import { planRefresh } from '../../src/retailers/refresh/planRefresh';

/** A source's row for a shop in Lisbon. */
export const row = (fields = {}) => ({
  name: 'Papelaria Sousa',
  address: 'Rua de Santo António, 12',
  postcode: '1100-053',
  locality: 'Lisboa',
  ...fields,
});

export function clean(rows, postcodes = []) {
  const lines = rows.map((fields, index) => ({ where: `line ${index + 2}`, fields }));
  const cleaned = cleanRows(lines, new PostcodeTable(postcodes));
  return { ...cleaned, listed: mergeRepeats(cleaned.listed) };
}

export const cleanOne = (fields, postcodes?) => clean([row(fields)], postcodes).listed[0].details;

/** Gives a function that plans one refresh after another, and remembers what each would store. */
export function startWeeks() {
  const stored = new Map();
  return (rows) => {
    const plan = planRefresh({ ...clean(rows), failedPages: [] }, stored);
    for (const shop of [...plan.shops, ...plan.deactivated]) stored.set(shop.id, shop);
    return { ...plan, ids: plan.shops.map(({ id }) => id) };
  };
}
