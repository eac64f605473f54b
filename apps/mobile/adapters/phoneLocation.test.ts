import { Accuracy } from 'expo-location';

import { isApproximate } from '@/services/location/locate';

import { phoneLocation } from './phoneLocation';
import { phone, positionAt } from './test/phone';
import { startRuntime } from './test/startRuntime';

const LISBON = { lat: 38.71, lng: -9.14 };
const PORTO = { lat: 41.15, lng: -8.61 };

let location;

beforeEach(async () => {
  ({ location } = await startRuntime({ location: phoneLocation }));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('nothing is located, or asked, until the player wants it', async () => {
  expect(await location.refresh()).toBe('notAllowed');
  expect(phone.permissions.location).toBe('unasked');
  expect(location.permission.store.getState()).toBe('undecided');
});

test('a refusal counts as denied, even where the system would ask again', async () => {
  phone.answer = 'denied';

  expect(await location.permission.request()).toBe(false);
  await location.permission.refresh();

  expect(location.permission.store.getState()).toBe('denied');
});

describe('once allowed', () => {
  beforeEach(() => location.permission.request());

  test('a fix serves for two minutes and is then renewed', async () => {
    phone.lastPosition = positionAt(LISBON, { ageMs: 119_000 });
    phone.findPosition.mockImplementation(async () => positionAt(PORTO));
    expect(await location.refresh()).toMatchObject(LISBON);

    jest.advanceTimersByTime(2000);

    expect(await location.refresh()).toMatchObject(PORTO);
    expect(phone.findPosition.mock.calls).toEqual([
      [{ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }],
    ]);
  });

  test('location is unavailable after ten seconds without a fix', async () => {
    const settled = jest.fn();
    void location.refresh().then(settled);

    await jest.advanceTimersByTimeAsync(9999);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(settled).toHaveBeenCalledWith('unavailable');
  });

  test('location is unavailable when the system gives up', async () => {
    phone.findPosition.mockRejectedValue(new Error('Current location is unavailable'));

    expect(await location.refresh()).toBe('unavailable');
  });

  test.each([
    [2000, true],
    [15, false],
  ])('a fix good to %d m is approximate: %s', async (accuracy, expected) => {
    phone.findPosition.mockResolvedValue(positionAt(LISBON, { accuracy }));

    expect(isApproximate(await location.refresh())).toBe(expected);
  });

  test('switched-off location is told at once', async () => {
    phone.isLocationOn = false;

    expect(await location.refresh()).toBe('switchedOff');
  });
});
