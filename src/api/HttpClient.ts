import axios, { AxiosError, isAxiosError } from 'axios';
import type { AxiosAdapter, AxiosInstance, AxiosRequestConfig } from 'axios';

import { toApiError } from './errors';
import type { Session } from './Session';

const READ_TIMEOUT_MS = 10_000;
// A write can carry a day's track over a weak signal.
const WRITE_TIMEOUT_MS = 45_000;

export function createAxios(apiUrl: string, adapter?: AxiosAdapter): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: READ_TIMEOUT_MS,
    adapter,
    // FastAPI reads a list as a repeated parameter, without brackets.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
}

/** Adds the token, refreshes it once after a 401, and retries once after a timeout. */
export class HttpClient {
  constructor(
    private readonly axios: AxiosInstance,
    private readonly session: Session,
  ) {}

  getUrl(request: AxiosRequestConfig): string {
    return this.axios.getUri(request);
  }

  /** Rejects with an ApiError. */
  async send<Data>(request: AxiosRequestConfig): Promise<Data> {
    const { accountId, tokens } = this.session;
    try {
      return await this.sendOnce<Data>(request).catch(async (error: unknown) => {
        if (!isAxiosError(error)) throw error;
        const isUnauthorized = error.response?.status === 401 && tokens !== null;
        if (!isUnauthorized && error.code !== AxiosError.ETIMEDOUT) throw error;
        if (isUnauthorized && this.session.tokens === tokens) await this.session.refresh();
        // The retry must not carry the token of an account that signed in meanwhile.
        if (this.session.accountId !== accountId) throw error;
        return this.sendOnce<Data>(request);
      });
    } catch (error) {
      throw toApiError(error);
    }
  }

  private async sendOnce<Data>(request: AxiosRequestConfig): Promise<Data> {
    const { tokens } = this.session;
    const response = await this.axios.request<Data>({
      timeout: request.method ? WRITE_TIMEOUT_MS : READ_TIMEOUT_MS,
      ...request,
      headers: {
        ...request.headers,
        ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
      },
    });
    return response.data;
  }
}
