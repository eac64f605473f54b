import { draw } from '@sorte-perto/domain/test/samples';
import { screen } from '@testing-library/react-native';

import { renderInApp } from '../../../../test/renderInApp';

import { PrizeTable } from './PrizeTable';

test('R8: each tier has its winners and amount, net only where duty applies, and never €0', async () => {
  const prizes = [
    { tier: '5+2', winners: 0, winnersPortugal: 0, amount: 0 },
    { tier: '5+0', winners: 5, winnersPortugal: 0, amount: 154_533.08 },
    { tier: '2+0', winners: 1_084_418, winnersPortugal: 105_333, amount: 3.67 },
  ];
  await renderInApp(<PrizeTable draw={draw({ prizes })} />);
  const texts = screen.getAllByText(/./).map(({ children }) => children.join(''));
  expect(texts.slice(1, -1)).toEqual([
    ...['5 numbers + 2 stars', 'No winners'],
    ...['5 numbers', '€154,533.08', '€124,626.46 after stamp duty', '0 in Portugal · 5 in total'],
    ...['2 numbers', '€3.67', '105,333 in Portugal · 1,084,418 in total'],
  ]);
});
