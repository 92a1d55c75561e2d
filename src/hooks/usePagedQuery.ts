import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { callEndpoint } from '../api/endpointTypes';
import type { EndpointArgs, EndpointName, EndpointResult } from '../api/endpointTypes';
import { api } from '../api/generated/endpoints';
import { useAppDispatch } from '../stores/hooks';
import { dedupeById } from '../utils/lists';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagedName = {
  [Name in EndpointName]: EndpointResult<Name> extends Page<{ id: string }> ? Name : never;
}[EndpointName];

type ItemOf<Name extends EndpointName> =
  EndpointResult<Name> extends Page<infer Item extends { id: string }> ? Item : never;

/** What `List` shows. `items` is undefined until there is data, cached or fresh. */
export interface ListSource<Item> {
  items: readonly Item[] | undefined;
  error?: unknown;
  refetch: () => unknown;
  loadMore?: () => void;
  isLoadingMore?: boolean;
  loadMoreError?: unknown;
}

interface FirstPageResult<Item> {
  currentData?: Page<Item>;
  error?: unknown;
  isUninitialized: boolean;
}

/** Leaves out `isFetching`, so that a refetch with an unchanged response renders nothing. */
function selectFromResult<Item>({ currentData, error, isUninitialized }: FirstPageResult<Item>) {
  return { currentData, error, isUninitialized };
}

interface PagedEndpoint<Item> {
  useQuery(
    args: unknown,
    options: { skip?: boolean; refetchOnFocus: boolean; selectFromResult: typeof selectFromResult },
  ): FirstPageResult<Item> & { refetch(): unknown };
}

interface LaterPages<Item> {
  argsKey: string;
  pages: Page<Item>[];
  /** The first page that `pages` continue; a refetch of it moves every later cursor. */
  firstPage?: Page<Item>;
  requestedCount: number;
  error?: unknown;
}

/** Follows `nextCursor` over a generated list endpoint. */
export function usePagedQuery<Name extends PagedName>(
  name: Name,
  args: Omit<EndpointArgs<Name>, 'cursor'>,
  { skip }: { skip?: boolean } = {},
): ListSource<ItemOf<Name>> {
  type Item = ItemOf<Name>;
  const dispatch = useAppDispatch();
  const endpoint = api.endpoints[name] as unknown as PagedEndpoint<Item>;
  // A return to the app refetches only the visible lists; `List` refetches when it is shown again.
  const query = endpoint.useQuery(args, { skip, refetchOnFocus: useIsFocused(), selectFromResult });
  const firstPage = query.currentData;
  const argsKey = JSON.stringify(args);
  const [later, setLater] = useState<LaterPages<Item>>({ argsKey, pages: [], requestedCount: 0 });
  if (later.argsKey !== argsKey) setLater({ argsKey, pages: [], requestedCount: 0 });

  useEffect(() => {
    const pages = later.firstPage === firstPage ? [...later.pages] : [];
    if (!firstPage || pages.length >= later.requestedCount) return;
    let isCurrent = true;
    const fetchMissingPages = async () => {
      let cursor = (pages.at(-1) ?? firstPage).nextCursor;
      while (isCurrent && cursor && pages.length < later.requestedCount) {
        const pageArgs: unknown = { ...JSON.parse(later.argsKey), cursor };
        const page = (await dispatch(callEndpoint(name, pageArgs)).unwrap()) as Page<Item>;
        pages.push(page);
        cursor = page.nextCursor;
      }
      return { pages, error: undefined };
    };
    // The earlier pages stay on screen until all are replaced, so the list does not jump.
    void fetchMissingPages()
      .catch((error: unknown) => ({ pages, error }))
      .then((result) => {
        if (isCurrent) setLater({ ...later, ...result, firstPage, requestedCount: pages.length });
      });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, firstPage, later, name]);

  const items = useMemo(
    () => firstPage && dedupeById([firstPage, ...later.pages].flatMap((page) => page.items)),
    [firstPage, later.pages],
  );
  const isLoadingMore = later.requestedCount > later.pages.length;
  return {
    items,
    error: query.error,
    refetch: () => query.isUninitialized || query.refetch(),
    isLoadingMore,
    loadMoreError: later.error,
    loadMore: () => {
      if (isLoadingMore || !(later.pages.at(-1) ?? firstPage)?.nextCursor) return;
      setLater({ ...later, requestedCount: later.pages.length + 1, error: undefined });
    },
  };
}
