import { lisbonDay } from '@sorte-perto/domain/days';
import { eq } from 'drizzle-orm';

import { sendNotice } from '../../src/database/notice';
import { stampedWrite } from '../../src/database/stampedWrite';
import { draws } from '../../src/draws/tables';
import { pushMessages } from '../../src/push/tables';
import { retailers } from '../../src/retailers/tables';

const SHOP = {
  name: 'Papelaria Central',
  address: 'Avenida da Liberdade, 1',
  postcode: '1250-139',
  locality: 'Lisboa',
  municipalityCode: '1106',
  districtCode: '11',
  lat: 38.72,
  lng: -9.14,
  precision: 'exact',
  phone: '+351213456789',
  games: ['euromillions', 'placard'],
  active: true,
};

const writeRetailers = (db, write) =>
  stampedWrite(db, retailers, async (tx, updatedAt) => {
    await write(tx, updatedAt);
    await sendNotice(tx, { subject: 'retailers' });
    return updatedAt.toISOString();
  });

/** Stores the shops in one write, and returns the stamp that they share. */
export const addShops = (db, ids, fields = {}) =>
  writeRetailers(db, (tx, updatedAt) =>
    tx.insert(retailers).values(ids.map((id) => ({ ...SHOP, ...fields, id, updatedAt }))),
  );

export const editShop = (db, id, fields) =>
  writeRetailers(db, (tx, updatedAt) =>
    tx
      .update(retailers)
      .set({ ...fields, updatedAt })
      .where(eq(retailers.id, id)),
  );

let drawCount = 0;

/** Stores or edits a draw with no validation, so a test can give any game the same key. */
export function putDraw(db, { announced = false, ...fields }) {
  const serial = String(++drawCount).padStart(3, '0');
  return stampedWrite(db, draws, async (tx, updatedAt) => {
    const [draw] = await tx
      .insert(draws)
      .values({
        id: `draw-${serial}`,
        game: 'euromillions',
        drawDate: lisbonDay(new Date()),
        drawNumber: `${serial}/2024`,
        numbers: ['04', '11', '23', '37', '45'],
        extras: ['03', '09'],
        prizes: [],
        matches: [],
        publishedAt: updatedAt,
        updatedAt,
        ...fields,
      })
      .onConflictDoUpdate({ target: draws.id, set: { ...fields, updatedAt } })
      .returning();
    if (announced) await tx.insert(pushMessages).values({ drawId: draw.id });
    await sendNotice(tx, { subject: 'draws', game: draw.game, announced });
    return draw;
  });
}

export const announce = (db, game) => putDraw(db, { game, announced: true });
