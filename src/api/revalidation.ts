import { isFulfilled } from '@reduxjs/toolkit';
import type { Action, Middleware, ThunkDispatch } from '@reduxjs/toolkit';

import type { ResponseMeta } from './baseQuery';
import { callEndpoint } from './endpointTypes';

interface QueryActionMeta {
  arg: { endpointName: string; originalArgs: unknown };
  baseQueryMeta?: ResponseMeta;
}

/** Asks the server for each query that the response cache answered. */
export const revalidationMiddleware: Middleware<
  object,
  unknown,
  ThunkDispatch<unknown, unknown, Action>
> =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (isFulfilled(action)) {
      const { arg, baseQueryMeta } = action.meta as QueryActionMeta;
      if (baseQueryMeta?.needsRevalidation) {
        dispatch(callEndpoint(arg.endpointName, arg.originalArgs));
      }
    }
    return result;
  };
