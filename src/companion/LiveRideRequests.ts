import { callEndpoint } from '../api/endpointTypes';
import type { EndpointArgs, EndpointResult, MutationName } from '../api/endpointTypes';
import { toApiError } from '../api/errors';
import type { LiveRideState, LiveTrackBatch } from '../api/generated/endpoints';
import { getLanguage, i18n } from '../i18n';
import type { Operation } from '../outbox/operations';
import type { Runtime } from '../runtime';

const SIGN_OUT_TIMEOUT_MS = 4000;

/** Turning something on needs the server's answer. Ending and revoking go through the outbox. */
export class LiveRideRequests {
  constructor(private readonly runtime: Runtime) {}

  share(rideId: string) {
    return this.send('shareLiveRide', { rideId, liveLinkInput: { language: getLanguage() } });
  }

  setReturnTime(rideId: string, returnAtMs: number) {
    const returnAt = new Date(returnAtMs).toISOString();
    const returnTimeInput = { language: getLanguage(), returnAt };
    return this.send('setReturnTime', { rideId, returnTimeInput });
  }

  clearReturnTime(rideId: string) {
    return this.send('clearReturnTime', { rideId });
  }

  addPositions(rideId: string, liveTrackBatch: LiveTrackBatch) {
    return this.send('addLivePositions', { rideId, liveTrackBatch });
  }

  enqueueRevocation(rideId: string): Promise<void> {
    return this.enqueueDeletion('revokeLiveLink', rideId);
  }

  enqueueEnd(rideId: string): Promise<void> {
    return this.enqueueDeletion('endLiveRide', rideId);
  }

  hasQueuedEnd(): boolean {
    return this.getQueuedEnds().length > 0;
  }

  /** Resolves to whether the server has ended every ride whose end is queued. */
  async sendQueuedEnds(): Promise<boolean> {
    const requests = this.getQueuedEnds().map(({ entityId }) =>
      this.runtime.http
        .send({ url: `/live-rides/${entityId}`, method: 'DELETE', timeout: SIGN_OUT_TIMEOUT_MS })
        .then(
          () => true,
          (error: unknown) => toApiError(error).code === 'not_found',
        ),
    );
    return (await Promise.all(requests)).every(Boolean);
  }

  /** Call it before a request. The result applies queued changes that the response may predate. */
  captureQueuedChanges(): (ride: LiveRideState | null) => LiveRideState | null {
    const { outbox } = this.runtime;
    const earlierOperations = outbox.getOperations();
    return (ride) => {
      const endpoints = [...earlierOperations, ...outbox.getOperations()]
        .filter(({ entityId }) => entityId === ride?.id)
        .map(({ endpoint }) => endpoint);
      if (!ride || endpoints.includes('endLiveRide')) return null;
      return endpoints.includes('revokeLiveLink') ? { ...ride, shareUrl: null } : ride;
    };
  }

  private getQueuedEnds(): Operation[] {
    return this.runtime.outbox.getOperations().filter(({ endpoint }) => endpoint === 'endLiveRide');
  }

  private enqueueDeletion(endpoint: 'endLiveRide' | 'revokeLiveLink', rideId: string) {
    const title = i18n.t(`companion.operations.${endpoint}`);
    const request = { endpoint, args: { rideId }, entityId: rideId, title, isDeletion: true };
    return this.runtime.outbox.enqueue(request);
  }

  private send<Name extends MutationName>(name: Name, args: EndpointArgs<Name>) {
    const result = this.runtime.store.dispatch(callEndpoint(name, args)).unwrap();
    return result as Promise<EndpointResult<Name>>;
  }
}
