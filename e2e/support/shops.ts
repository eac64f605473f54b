import { makeUpShops } from '../../dev/shops/makeUpShops';
import { shopsAsCsv } from '../../dev/shops/shopsAsCsv';

export { shop } from '@sorte-perto/mobile/test/samples';

export const NATION = makeUpShops(5000, 1);

export const stock = (server, shops) => server.loadRetailers(shopsAsCsv(shops));

export const snapshotOf = async (server) => (await fetch(`${server.url}/sync/retailers`)).json();
