import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';

import type { SecureStorage } from '../services/files';
import { toApiError } from './errors';
import type { TokenPair } from './generated/endpoints';

const STORAGE_KEY = 'session.v1';

export interface SessionStatus {
  /** Outlives expired tokens, so that the account's unsent work is kept for its next sign-in. */
  accountId: string | null;
  isSignedIn: boolean;
}

interface StoredSession {
  accountId: string;
  tokens: TokenPair | null;
}

/** Owns the tokens, which stay in secure storage and out of the Redux store. */
export class Session {
  private stored: StoredSession | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly axios: AxiosInstance,
    private readonly onChange: (status: SessionStatus) => Promise<void>,
  ) {}

  get accountId(): string | null {
    return this.stored?.accountId ?? null;
  }

  get tokens(): TokenPair | null {
    return this.stored?.tokens ?? null;
  }

  /** Rejects if secure storage is unreadable, as it is until a restarted phone is first unlocked. */
  async restore(): Promise<void> {
    try {
      const text = await this.secureStorage.read(STORAGE_KEY);
      // A sign-in during the read is newer.
      this.stored ??= text ? (JSON.parse(text) as StoredSession) : null;
    } finally {
      await this.reportChange();
    }
  }

  async start(tokens: TokenPair): Promise<void> {
    await this.store({ accountId: jwtDecode<{ sub: string }>(tokens.accessToken).sub, tokens });
    await this.reportChange();
  }

  async end(): Promise<void> {
    this.stored = null;
    await this.secureStorage.remove(STORAGE_KEY);
    await this.reportChange();
  }

  /** Concurrent callers share one request. Only the server's refusal signs the user out. */
  refresh(): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async rotateTokens(): Promise<void> {
    const previous = this.stored;
    if (!previous?.tokens) return;
    const { refreshToken } = previous.tokens;
    try {
      const { data } = await this.axios.post<TokenPair>('/auth/refresh', { refreshToken });
      if (this.stored === previous) await this.store({ ...previous, tokens: data });
    } catch (error) {
      if (toApiError(error).status === 401 && this.stored === previous) {
        await this.store({ ...previous, tokens: null });
        await this.reportChange();
      }
      throw error;
    }
  }

  private async store(session: StoredSession): Promise<void> {
    this.stored = session;
    await this.secureStorage.write(STORAGE_KEY, JSON.stringify(session));
  }

  private reportChange(): Promise<void> {
    return this.onChange({ accountId: this.accountId, isSignedIn: this.tokens !== null });
  }
}
