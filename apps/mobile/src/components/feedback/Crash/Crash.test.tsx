import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../../../../app/_layout';
import { renderInApp } from '../../../../test/renderInApp';

test('a crash offers a retry, and shows nothing technical', async () => {
  const retry = jest.fn();
  await renderInApp(<ErrorBoundary error={new Error('x is undefined')} retry={retry} />);
  expect(screen.queryByText(/undefined/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(retry).toHaveBeenCalledTimes(1);
});
