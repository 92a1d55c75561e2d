import { Linking, Platform } from 'react-native';

import { isAllowedUrl } from '../allowedUrls';
import type { LinkService, Place } from '../system';

function normalizePhone(phone: string): string {
  return phone.replace(/[^\d+*]/g, '');
}

function buildSmsUrl(recipients: string[], body: string): string {
  const addresses = recipients.map(normalizePhone).join(',');
  const encodedBody = encodeURIComponent(body);
  if (Platform.OS === 'android') return `sms:${addresses}?body=${encodedBody}`;
  // In the plain form, iOS keeps only the first recipient.
  return recipients.length > 1
    ? `sms://open?addresses=${addresses}&body=${encodedBody}`
    : `sms:${addresses}&body=${encodedBody}`;
}

function buildMapsUrl({ lat, lng, label }: Place): string {
  const point = `${lat},${lng}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?ll=${point}&q=${encodeURIComponent(label)}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  return `geo:${point}?q=${point}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
}

function openExternally(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const links: LinkService = {
  async dial(phone) {
    const url = `tel:${normalizePhone(phone)}`;
    if (await openExternally(url)) return true;
    // iOS also rejects when the user dismisses its call prompt, on a phone that can dial.
    return Platform.OS === 'ios' && Linking.canOpenURL(url);
  },
  composeSms: (recipients, body) => openExternally(buildSmsUrl(recipients, body)),
  openMapsApp: (destination) => openExternally(buildMapsUrl(destination)),
  openUrl: async (url) => isAllowedUrl(url) && openExternally(url),
  openSettings: () => Linking.openSettings(),
};
