import { isAllowedUrl } from '../../src/services/allowedUrls';
import type { LinkService, Place } from '../../src/services/system';

export class FakeLinkService implements LinkService {
  /** While false, no app accepts a request, as on a tablet with no dialer. */
  acceptsRequests = true;
  readonly dialedPhones: string[] = [];
  readonly smsDrafts: { recipients: string[]; body: string }[] = [];
  readonly mapsDestinations: Place[] = [];
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async dial(phone: string): Promise<boolean> {
    this.dialedPhones.push(phone);
    return this.acceptsRequests;
  }

  async composeSms(recipients: string[], body: string): Promise<boolean> {
    this.smsDrafts.push({ recipients, body });
    return this.acceptsRequests;
  }

  async openMapsApp(destination: Place): Promise<boolean> {
    this.mapsDestinations.push(destination);
    return this.acceptsRequests;
  }

  async openUrl(url: string): Promise<boolean> {
    if (!isAllowedUrl(url)) return false;
    this.openedUrls.push(url);
    return this.acceptsRequests;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
