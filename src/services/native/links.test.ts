import { Linking, Platform } from 'react-native';

import { links } from './links';

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(undefined);
});

describe('composeSms', () => {
  it.each([
    ['android', ['101'], 'sms:101?body=a%26b%0Ac'],
    ['android', ['101', '+972 50-000-0001'], 'sms:101,+972500000001?body=a%26b%0Ac'],
    ['ios', ['101'], 'sms:101&body=a%26b%0Ac'],
    ['ios', ['101', '050-0000001'], 'sms://open?addresses=101,0500000001&body=a%26b%0Ac'],
  ])('uses the %s syntax for %j', async (platform, recipients, expectedUrl) => {
    Platform.OS = platform;

    await links.composeSms(recipients, 'a&b\nc');

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('resolves to false without a messaging app', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));

    expect(await links.composeSms(['101'], 'text')).toBe(false);
  });
});

describe('dial', () => {
  it('drops the separators and direction marks of a displayed number', async () => {
    await links.dial('\u2066052-700 0101\u2069');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0527000101');
  });

  it.each([
    ['ios', true, true],
    ['ios', false, false],
    ['android', true, false],
  ])(
    'on %s, with canOpenURL %s, resolves a rejection to %s',
    async (platform, canOpen, expected) => {
      Platform.OS = platform;
      Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
      Linking.canOpenURL.mockResolvedValue(canOpen);

      expect(await links.dial('101')).toBe(expected);
    },
  );
});

it.each([
  ['android', 'geo:32.7,35?q=32.7,35(Gate%20north)'],
  ['ios', 'https://maps.apple.com/?ll=32.7,35&q=Gate%20(north)'],
])('opens a labelled point in the %s maps app', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await links.openMapsApp({ lat: 32.7, lng: 35, label: 'Gate (north)' });

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it.each([
  ['https://example.org', true],
  ['javascript:void(0)', false],
  ['intent://scan', false],
])('resolves openUrl(%s) to %s', async (url, expected) => {
  expect(await links.openUrl(url)).toBe(expected);
});
