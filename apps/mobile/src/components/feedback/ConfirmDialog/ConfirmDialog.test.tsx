import { fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '../../../../test/renderInApp';

import { ConfirmDialog } from './ConfirmDialog';

test.each([
  ['Cancel', 0],
  ['Close', 0],
  ['Erase', 1],
])('%s closes the dialog and destroys %i times', async (name, times) => {
  const [onPress, onClose] = [jest.fn(), jest.fn()];
  await renderInApp(
    <ConfirmDialog title="Sure?" body="" confirm={{ label: 'Erase', onPress }} onClose={onClose} />,
  );
  fireEvent.press(screen.getByRole('button', { name }));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(times);
});
