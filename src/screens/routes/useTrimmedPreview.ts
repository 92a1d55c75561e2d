import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';

import {
  usePreviewGeometryRouteMutation,
  usePreviewTripRouteQuery,
} from '../../api/generated/endpoints';
import type { RoutePreview } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryScreen';
import { useAppSelector } from '../../stores/hooks';
import type { RouteSource } from './routeCreation';

/** Asks the server for the trimmed line, by trip id or by sending the track itself. */
export function useTrimmedPreview(source: RouteSource): QueryResult<RoutePreview> {
  const { sentTripId, geometry, segmentStartIndexes } = source;
  const isOnline = useAppSelector((state) => state.network.isOnline);
  const tripQuery = usePreviewTripRouteQuery(
    sentTripId ? { tripId: sentTripId, trimsEndpoints: true } : skipToken,
  );
  const [previewGeometry, { data, error }] = usePreviewGeometryRouteMutation();

  const sendTrack = useCallback(() => {
    if (!geometry) return;
    void previewGeometry({
      routePreviewInput: {
        geometry: { type: 'LineString', coordinates: geometry.coordinates },
        segmentStartIndexes,
        trimsEndpoints: true,
      },
    });
  }, [geometry, previewGeometry, segmentStartIndexes]);

  const needsRequest = !sentTripId && !data;
  // `isOnline` repeats the request when the signal returns.
  useEffect(() => {
    if (needsRequest) sendTrack();
  }, [isOnline, needsRequest, sendTrack]);

  return sentTripId ? tripQuery : { currentData: data, error, refetch: sendTrack };
}
