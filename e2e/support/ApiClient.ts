import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { expect } from '@playwright/test';

import type { Me, MeUpdate, TokenPair } from '../../src/api/generated/endpoints';
import { apiUrl } from './stackAddresses';

/** Calls the API for set-up and checks. A status other than 2xx throws, except in `send`. */
export class ApiClient {
  constructor(private readonly accessToken?: string) {}

  send(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  get = (path: string) => this.requestJson('GET', path);
  post = (path: string, body?: object) => this.requestJson('POST', path, body);
  put = (path: string, body?: object) => this.requestJson('PUT', path, body);
  patch = (path: string, body: object) => this.requestJson('PATCH', path, body);
  delete = (path: string) => this.requestJson('DELETE', path);

  async upload(path: string, filePath: string) {
    const body = new FormData();
    body.append('file', new Blob([await readFile(filePath)]), basename(filePath));
    return this.post(path, body);
  }

  private async requestJson(method: string, path: string, body?: object) {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
}

export interface Account {
  me: Me;
  tokens: TokenPair;
  api: ApiClient;
}

const anonymousApi = new ApiClient();

/** The e-mail and SMS that the server sent to `destination`, newest first. */
async function listSentMessages(destination: string): Promise<{ text: string }[]> {
  return (await anonymousApi.get(`/dev/messages?to=${encodeURIComponent(destination)}`)).items;
}

async function getLatestText(destination: string): Promise<string | undefined> {
  return (await listSentMessages(destination))[0]?.text;
}

/** Waits for a message other than `previousText`. A count would stop at the list's size limit. */
export async function waitForCode(destination: string, previousText?: string): Promise<string> {
  await expect.poll(() => getLatestText(destination)).not.toBe(previousText);
  const code = (await getLatestText(destination))?.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The latest message to ${destination} has no code`);
  return code;
}

export function createEmail(): string {
  return `rider-${randomUUID().slice(0, 8)}@example.com`;
}

let latestSignIn: Promise<unknown> = Promise.resolve();

/** Signs in through the API. An unknown `email` gets an account with no profile. */
export function signInAccount(email: string): Promise<Account> {
  // One at a time, because a new code cancels the previous code of the same address.
  const signIn = latestSignIn.then(() => exchangeCode(email));
  latestSignIn = signIn.catch(() => {});
  return signIn;
}

async function exchangeCode(email: string): Promise<Account> {
  const previousText = await getLatestText(email);
  await anonymousApi.post('/auth/request-code', { email });
  const code = await waitForCode(email, previousText);
  const tokens: TokenPair = await anonymousApi.post('/auth/verify', { email, code });
  const api = new ApiClient(tokens.accessToken);
  return { me: await api.get('/me'), tokens, api };
}

/** A new rider with a complete profile and no content. */
export async function createAccount(profile: MeUpdate = {}): Promise<Account> {
  const account = await signInAccount(createEmail());
  const me: Me = await account.api.patch('/me', {
    displayName: 'שחר אביב',
    region: 'north',
    level: 'intermediate',
    roles: ['rider'],
    acceptsTerms: true,
    ...profile,
  });
  return { ...account, me };
}
