import { fold } from '@sorte-perto/domain/fold';
import type { Retailer } from '@sorte-perto/domain/retailer';

type ListedShop = Pick<Retailer, 'name' | 'address' | 'postcode' | 'locality' | 'phone'>;

/** Capitals without accents. Entities keep the page ASCII, so any charset can serve it. */
const inOperatorStyle = (text: string): string =>
  fold(text)
    .toUpperCase()
    .replaceAll("'", '´')
    .replace(/[&<>]|[^ -~]/gu, (character) => `&#${character.codePointAt(0)};`);

function listItem({ name, address, postcode, locality, phone }: ListedShop): string {
  const lines = [address, `${postcode.replace('-', ' - ')} ${locality}`].map(inOperatorStyle);
  if (phone) lines.push(`Tel: ${phone.replace('+351', '')}`);
  return `
      <li>
        <span class="title">${inOperatorStyle(name)}</span>
        <span class="text">${lines.join('<br />')}</span>
      </li>`;
}

/** A result page of the operator's "Pontos de Venda" search: no ids, coordinates or games. */
export const listingPage = (shops: readonly ListedShop[]): string => `<!DOCTYPE html>
<html lang="pt">
  <head>
    <meta http-equiv="Content-Type" content="text/html; charset=ISO-8859-1" />
    <title>Pontos de Venda</title>
  </head>
  <body>
    <ul class="salePointSearch3">${shops.map(listItem).join('')}
    </ul>
  </body>
</html>
`;
