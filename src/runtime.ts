import type { AxiosAdapter } from 'axios';
import { persistStore } from 'redux-persist';
import type { Persistor } from 'redux-persist';

import { api } from './api/generated/endpoints';
import { createAxios, HttpClient } from './api/HttpClient';
import { ResponseCache } from './api/ResponseCache';
import { Session } from './api/Session';
import type { SessionStatus } from './api/Session';
import { SocketConnection } from './api/socket/SocketConnection';
import { createSocketTransport } from './api/socket/transport';
import type { SocketTransport } from './api/socket/transport';
import { MessageStore } from './chat/MessageStore';
import { LiveRide } from './companion/LiveRide';
import { RouteGuide } from './companion/RouteGuide';
import { ContactBook } from './distress/ContactBook';
import { DistressFlow } from './distress/DistressFlow';
import { getDirection, i18n } from './i18n';
import { removeUnreferencedMedia } from './media/localMedia';
import { Outbox } from './outbox/Outbox';
import { sendOperation } from './outbox/sendOperation';
import { Recorder } from './recording/Recorder';
import { SavedRouteStore } from './savedRoutes/SavedRouteStore';
import type { Device } from './services/device';
import { connectivityChanged } from './stores/network';
import { sessionChanged } from './stores/session';
import { createStore } from './stores/store';
import type { AppStore } from './stores/store';
import { watchForSuspension } from './stores/suspension';

interface RuntimeOptions {
  device: Device;
  apiUrl: string;
  /** Replaces the HTTP transport. */
  httpAdapter?: AxiosAdapter;
  socketTransport?: SocketTransport;
}

/** The objects that live as long as the process, with or without a UI. */
export class Runtime {
  readonly device: Device;
  readonly apiUrl: string;
  readonly session: Session;
  readonly http: HttpClient;
  readonly responseCache: ResponseCache;
  readonly socket: SocketConnection;
  readonly messages: MessageStore;
  readonly outbox: Outbox;
  readonly recorder: Recorder;
  readonly emergencyContacts: ContactBook;
  readonly distress: DistressFlow;
  readonly savedRoutes: SavedRouteStore;
  readonly liveRide: LiveRide;
  readonly routeGuide: RouteGuide;
  readonly store: AppStore;
  /** Resolves when the preferences, the session, its outbox and its ride have been read. */
  readonly ready: Promise<void>;

  constructor({ device, apiUrl, httpAdapter, socketTransport }: RuntimeOptions) {
    const axios = createAxios(apiUrl, httpAdapter);
    this.device = device;
    this.apiUrl = apiUrl;
    this.session = new Session(device.secureStorage, axios, (status) => this.applySession(status));
    this.http = new HttpClient(axios, this.session);
    this.responseCache = new ResponseCache(device.files);
    this.socket = new SocketConnection(
      socketTransport ?? createSocketTransport(apiUrl),
      this.session,
    );
    this.messages = new MessageStore(this.http, this.responseCache);
    this.outbox = new Outbox(device.files, (...args) => sendOperation(this, ...args));
    this.recorder = new Recorder(device);
    this.emergencyContacts = new ContactBook(this);
    this.distress = new DistressFlow(this);
    this.savedRoutes = new SavedRouteStore(device);
    this.liveRide = new LiveRide(this);
    this.routeGuide = new RouteGuide(device, this.recorder);
    this.store = createStore(this, this.messages) as AppStore;
    watchForSuspension(axios, this);
    this.ready = this.start();
    device.location.setTrackingListener(async (fixes) => {
      // In a background launch, fixes arrive before the ride has been restored.
      await this.ready;
      await this.recorder.handleFixes(fixes);
    });
  }

  private async start(): Promise<void> {
    const persistor = await new Promise<Persistor>((resolve) => {
      const created: Persistor = persistStore(this.store, null, () => resolve(created));
    });
    this.followLanguage(persistor);
    this.followDevice();
    await this.session.restore();
    void removeUnreferencedMedia(this);
  }

  private async applySession(status: SessionStatus): Promise<void> {
    const previousAccountId = this.store.getState().session.accountId;
    this.outbox.setSendingEnabled(false);
    this.messages.switchAccount(status.accountId);
    await this.outbox.switchAccount(status.accountId);
    await this.emergencyContacts.switchAccount(status.accountId);
    await this.recorder.switchAccount(status.accountId);
    await this.savedRoutes.switchAccount(status.accountId);
    await this.liveRide.switchAccount(status.accountId);
    await this.routeGuide.switchAccount(status.accountId);
    if (status.isSignedIn && status.accountId !== previousAccountId) {
      this.store.dispatch(api.util.resetApiState());
    }
    this.store.dispatch(sessionChanged(status));
    this.resumeSending();
  }

  resumeSending(): void {
    const { network, session } = this.store.getState();
    this.outbox.setSendingEnabled(network.isOnline && session.isSignedIn && !session.isSuspended);
  }

  private followDevice(): void {
    const { dispatch, getState } = this.store;
    const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;
    this.device.network.subscribe((isOnline) => {
      if (isOnline === getState().network.isOnline) return;
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
      this.resumeSending();
    });
    this.device.system.subscribeToForeground((isForeground) => {
      dispatch(isForeground ? onFocus() : onFocusLost());
      if (isForeground) this.resumeSending();
    });
  }

  private followLanguage(persistor: Persistor): void {
    const applyLanguage = async () => {
      const { language } = this.store.getState().preferences;
      void i18n.changeLanguage(language);
      // A change of direction restarts the app, so the preference must be on disk first.
      await persistor.flush();
      this.device.system.applyLayoutDirection(getDirection(language));
    };
    void applyLanguage();
    this.store.subscribe(() => {
      if (this.store.getState().preferences.language !== i18n.language) void applyLanguage();
    });
  }
}

export function createRuntime(options: RuntimeOptions): Runtime {
  return new Runtime(options);
}
