import { fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '../../../../test/renderInApp';

import { Button } from './Button';

test.each([
  [false, 1],
  [true, 0],
])('with busy %s, a press is passed on %i times', async (busy, times) => {
  const onPress = jest.fn();
  await renderInApp(<Button label="Save" busy={busy} onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(times);
});
