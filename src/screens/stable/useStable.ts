import { lruMemoize } from '@reduxjs/toolkit';

import { useGetStableQuery } from '../../api/generated/endpoints';
import type { DueCareItem, HorseDetail, Stable } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryScreen';
import { useAllOperations } from '../../outbox/useOperations';
import { mergeStable } from './changes';
import { listDueItems } from './dueDates';

// The response can hold thousands of records, so opening a screen rarely refetches it.
const FRESHNESS_S = 300;
const NOT_FOUND_ERROR = { status: 404, code: 'not_found' };

// Shared by every mounted screen, so thousands of records are merged and sorted once.
const getMergedStable = lruMemoize(mergeStable);
const getDueItems = lruMemoize(listDueItems);

/** The whole stable, with unsent changes applied. */
export function useStable(): QueryResult<Stable> & { isFetching: boolean } {
  const query = useGetStableQuery(undefined, { refetchOnMountOrArgChange: FRESHNESS_S });
  return { ...query, currentData: getMergedStable(query.currentData, useAllOperations()) };
}

/** Earliest first, overdue items included; undefined until the stable has loaded. */
export function useDueCare(): DueCareItem[] | undefined {
  const stable = useStable().currentData;
  return stable && getDueItems(stable);
}

/** For `QueryScreen`: a part of the stable, or a 404 once the stable is known to lack it. */
export function useStablePart<Part>(select: (stable: Stable) => Part | undefined) {
  const { currentData: stable, error, isFetching, refetch } = useStable();
  const currentData = stable && select(stable);
  const isMissing = stable && currentData === undefined && !isFetching;
  return { currentData, error: isMissing ? NOT_FOUND_ERROR : error, refetch };
}

export function useHorse(horseId: string): QueryResult<{ stable: Stable; horse: HorseDetail }> {
  return useStablePart((stable) => {
    const horse = stable.horses.find(({ id }) => id === horseId);
    return horse && { stable, horse };
  });
}
