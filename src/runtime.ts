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
import { retainSentChanges } from './screens/stable/sentChanges';
import type { Device } from './services/device';
import { connectivityChanged } from './stores/network';
import { sessionChanged } from './stores/session';
import { createStore } from './stores/store';
import type { AppStore } from './stores/store';
import { SAFETY_ENDPOINTS, watchForSuspension } from './stores/suspension';

/** A shorter absence is a permission dialog, a picker or a share sheet, and refetches nothing. */
const MIN_ABSENCE_TO_REFETCH_MS = 30_000;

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
  /** A read of the session or of its files failed, and the next return to the app repeats it. */
  private needsRestore = false;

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
    retainSentChanges();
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
    await this.restoreSession();
    // Without the outbox, the media of its operations would count as unreferenced.
    if (!this.needsRestore) void removeUnreferencedMedia(this);
  }

  private restoreSession(): Promise<void> {
    this.needsRestore = false;
    return this.session.restore().catch((error: unknown) => this.handleRestoreError(error));
  }

  private handleRestoreError(error: unknown): void {
    this.needsRestore = true;
    console.warn('Restoring the account failed', error);
  }

  private async applySession(status: SessionStatus): Promise<void> {
    const previousAccountId = this.store.getState().session.accountId;
    this.outbox.setSendingEnabled(false);
    this.messages.switchAccount(status.accountId);
    // In order of dependency. One that fails must block neither the others nor the first screen.
    const { outbox, emergencyContacts, recorder, savedRoutes, liveRide, routeGuide } = this;
    for (const part of [outbox, emergencyContacts, recorder, savedRoutes, liveRide, routeGuide]) {
      await part
        .switchAccount(status.accountId)
        .catch((error: unknown) => this.handleRestoreError(error));
    }
    if (status.isSignedIn && status.accountId !== previousAccountId) {
      this.store.dispatch(api.util.resetApiState());
    }
    this.store.dispatch(sessionChanged(status));
    this.resumeSending();
  }

  resumeSending(): void {
    const { network, session } = this.store.getState();
    this.outbox.setSendingEnabled(
      network.isOnline && session.isSignedIn,
      session.isSuspended ? SAFETY_ENDPOINTS : undefined,
    );
  }

  private followDevice(): void {
    const { dispatch, getState } = this.store;
    const { onFocus, onOffline, onOnline } = api.internalActions;
    this.device.network.subscribe((isOnline) => {
      if (isOnline === getState().network.isOnline) return;
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
      this.resumeSending();
    });
    let leftAtMs = Date.now();
    this.device.system.subscribeToForeground((isForeground) => {
      if (!isForeground) {
        leftAtMs = Date.now();
        return;
      }
      if (Date.now() - leftAtMs >= MIN_ABSENCE_TO_REFETCH_MS) dispatch(onFocus());
      this.resumeSending();
      if (this.needsRestore) void this.restoreSession();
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
