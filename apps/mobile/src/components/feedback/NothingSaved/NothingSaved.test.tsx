import { screen } from '@testing-library/react-native';

import { renderInApp } from '../../../../test/renderInApp';

import { NothingSaved } from './NothingSaved';

test.each([
  [[], 'No keys yet'],
  [[['player/keys', '{']], 'This list could not be read'],
])('with %j stored it says "%s"', async (stored, title) => {
  const page = <NothingSaved list="keys" icon="key" title="No keys yet" help="" />;
  await renderInApp(page, { disk: new Map(stored) });
  expect(screen.getByRole('heading')).toHaveTextContent(title);
});
