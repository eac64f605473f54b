import { Linking, Platform, Share } from 'react-native';

import { sharedRetailerText } from '@/i18n/retailerText';
import { wordingFor } from '@/i18n/wording';
import { linksToAddress, linksToPin, openDirections } from '@/services/links/mapLinks';

import { phoneLinks, phoneShareSheet } from './phoneLinks';
import { phone } from './test/phone';
import { CAFE } from './test/records';

beforeEach(() => {
  Linking.canOpenURL.mockReset().mockResolvedValue(true);
  Linking.openURL.mockReset().mockResolvedValue(true);
});

test('P11: directions to "Café (Zé) & Cª" have decimal points and a labelled pin', async () => {
  await openDirections(phoneLinks, linksToPin(CAFE));

  const url = Platform.select({
    android: 'geo:0,0?q=38.7139,-9.1394(Caf%C3%A9%20Z%C3%A9%20%26%20C%C2%AA)',
    ios: 'https://maps.apple.com/?daddr=38.7139,-9.1394',
  });
  expect(Linking.openURL.mock.calls).toEqual([[url]]);
  expect(phone.browsed).toEqual([]);
});

test('directions by address hand the maps app the postal address', async () => {
  await openDirections(phoneLinks, linksToAddress(CAFE));

  const start = Platform.select({ android: 'geo:0,0?q=', ios: 'https://maps.apple.com/?daddr=' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${start}Largo%20da%20Igreja%2C%204%2C%201100-148%20Lisboa%2C%20Portugal`,
  );
});

test.each([
  ['canOpenURL is false', () => Linking.canOpenURL.mockResolvedValue(false)],
  ['canOpenURL rejects', () => Linking.canOpenURL.mockRejectedValue(new Error('Unknown scheme'))],
  ['openURL rejects', () => Linking.openURL.mockRejectedValue(new Error('No activity'))],
])('directions open in the browser when %s', async (_, breakLinking) => {
  breakLinking();

  await openDirections(phoneLinks, linksToPin(CAFE));

  expect(phone.browsed).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=38.7139,-9.1394',
  ]);
});

test('a shared retailer has its map link in the message, which Android keeps', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneShareSheet.share(sharedRetailerText(wordingFor('pt'), CAFE));

  expect(Share.share).toHaveBeenCalledWith({
    message: [
      'Café (Zé) & Cª',
      'Largo da Igreja, 4, 1100-148 Lisboa',
      'Tel. +351213456789',
      'https://www.google.com/maps/search/?api=1&query=38.7139,-9.1394',
    ].join('\n'),
  });
});
