// Makes the app's requests fail while `network` is offline. Import this module before the app:
// the socket library keeps the WebSocket constructor that it finds when it loads.
import { FakeNetworkService } from '../../fakes/FakeNetworkService';
import { apiUrl } from '../apiUrl';

// The browser reports a network error for a blob URL that it never issued.
const FAILING_URL = `blob:${location.origin}/offline`;

export const network = new FakeNetworkService();

window.XMLHttpRequest = class extends XMLHttpRequest {
  override open(method: string, url: string | URL) {
    super.open(method, network.isOnline ? url : FAILING_URL);
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (new URL(url).host !== new URL(apiUrl).host) return;
    const unsubscribe = network.subscribe((isOnline) => {
      if (!isOnline) this.close();
    });
    this.addEventListener('close', unsubscribe);
  }
};
