import { AxiosError } from 'axios';

import { FakeApi, replyWithError } from './FakeApi';

export const SHARE_URL = 'https://api.test/live/token';

const EMPTY_RIDE = {
  shareUrl: null,
  returnAt: null,
  alertUrl: null,
  reachableContactCount: 1,
  expiresAt: '2099-01-01T00:00:00Z',
};

/** A FakeApi that holds one live ride, whose id the app chooses. */
export class LiveRideApi extends FakeApi {
  ride = null;
  batches = [];
  points = [];
  /** A Reply for every request that would turn something on. */
  refusal = null;
  losesResponses = false;
  /** A promise that the next request waits for. */
  nextRequestDelay = null;

  constructor() {
    super();
    const { adapter } = this;
    this.on('GET /live-rides/current', () => ({ ride: this.ride }));
    this.adapter = async (config) => {
      const [, rideId] = config.url.match(/^\/live-rides\/([\da-f-]{36})/) ?? [];
      if (rideId) this.addHandlers(rideId);
      const delay = this.nextRequestDelay;
      this.nextRequestDelay = null;
      await delay;
      const response = await adapter(config);
      if (this.losesResponses)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return response;
    };
  }

  private addHandlers(id) {
    const path = `/live-rides/${id}`;
    const save = (changes) =>
      this.refusal ?? (this.ride = { ...EMPTY_RIDE, ...this.ride, id, ...changes });
    const requireRide = (handler) => (request) =>
      this.ride ? handler(request) : replyWithError(404, 'not_found');
    const addPositions = ({ body }) => {
      this.batches.push(body);
      if (body.startIndex <= this.points.length) {
        this.points.push(...body.points.slice(this.points.length - body.startIndex));
      }
      return { ride: this.ride, nextIndex: this.points.length };
    };
    this.on(`PUT ${path}/link`, () => save({ shareUrl: SHARE_URL }))
      .on(`PUT ${path}/return-time`, ({ body }) => save({ returnAt: body.returnAt }))
      .on(`DELETE ${path}/link`, () => save({ shareUrl: null }))
      .on(`DELETE ${path}/return-time`, () => save({ returnAt: null }))
      .on(`POST ${path}/positions`, requireRide(addPositions))
      .on(
        `DELETE ${path}`,
        requireRide(() => (this.ride = null)),
      );
  }
}
