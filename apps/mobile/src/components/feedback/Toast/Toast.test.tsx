import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '../../../../test/renderInApp';

import { Toast } from './Toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a plain toast goes by itself, while one with Undo waits for a slow reader', async () => {
  const { toasts } = await renderInApp(<Toast />);
  act(() => toasts.show({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Saved')).toBeNull();

  const undo = jest.fn();
  act(() => toasts.show({ message: 'Removed', undo }));
  act(() => jest.advanceTimersByTime(9000));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
