import { screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { renderInApp } from '../../../../test/renderInApp';

import { FavouriteCard } from './FavouriteCard';

test.each([
  ['the list lacks it', { retailers: [] }, 1],
  ['the list could not be downloaded', { offline: true }, 0],
])('when %s, a shop is "No longer listed" only if that is known', async (_, server, remarks) => {
  const favourite = { retailerId: 'a', name: 'Quiosque', locality: 'Faro', note: '' };
  const card = <FavouriteCard favourite={favourite} fix={null} />;
  await renderInApp(<GestureHandlerRootView>{card}</GestureHandlerRootView>, { server });
  expect(screen.getByText('Quiosque')).toBeOnTheScreen();
  expect(screen.queryAllByText('No longer listed')).toHaveLength(remarks);
});
