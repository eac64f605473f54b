import { act, fireEvent, screen } from '@testing-library/react-native';

import { recordingNotifier } from '../../../../test/doubles';
import { settle } from '../../../../test/launch';
import { renderInApp } from '../../../../test/renderInApp';

import { AlertSettings } from './AlertSettings';

test.each([
  [true, { checked: true }, ['totoloto']],
  [false, { disabled: true }, []],
])('after "Not now" a switch asks; granted: %s', async (granted, state, games) => {
  const notifier = recordingNotifier();
  notifier.permission = { granted: false, canAskAgain: true };
  notifier.answer = { granted, canAskAgain: true };
  const app = await renderInApp(<AlertSettings />, { notifier });

  fireEvent.press(screen.getByRole('switch', { name: 'Totoloto' }));
  await act(settle);

  expect(screen.getByRole('switch', { name: 'Totoloto', ...state })).toBeOnTheScreen();
  expect([...app.push.subscriptions.values()].flat()).toEqual(games);
});
