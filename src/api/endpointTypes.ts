import type { Action, ThunkAction } from '@reduxjs/toolkit';

import { api } from './generated/endpoints';
import type { addTagTypes } from './generated/endpoints';

type Endpoints = typeof api.endpoints;

export type ApiTag = (typeof addTagTypes)[number];
export type EndpointName = keyof Endpoints;
export type EndpointArgs<Name extends EndpointName> = Endpoints[Name]['Types']['QueryArg'];
export type EndpointResult<Name extends EndpointName> = Endpoints[Name]['Types']['ResultType'];

export type MutationName = {
  [Name in EndpointName]: Endpoints[Name] extends { useMutation: unknown } ? Name : never;
}[EndpointName];

type CallThunk = ThunkAction<{ unwrap(): Promise<unknown> }, unknown, unknown, Action>;

/** Calls an endpoint chosen at run time, once, without keeping a subscription to its result. */
export function callEndpoint(name: string, args: unknown): CallThunk {
  const endpoints = api.endpoints as unknown as Record<
    string,
    { initiate(args: unknown, options: object): CallThunk } | undefined
  >;
  const endpoint = endpoints[name];
  if (!endpoint) throw new Error(`endpoint ${name} does not exist`);
  return endpoint.initiate(args, { subscribe: false, forceRefetch: true, track: false });
}
