import type { ReactElement } from 'react';

import type { SearchResults } from '../../api/generated/endpoints';
import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/format';
import AdRow from '../boards/AdRow';
import BusinessRow from '../businesses/BusinessRow';
import RiderRow from '../community/RiderRow';
import RouteRow from '../routes/RouteRow';

export type SearchDomain = keyof SearchResults;
export type SearchItems = { [Domain in SearchDomain]: SearchResults[Domain]['items'][number] };

export const SEARCH_DOMAINS = ['routes', 'riders', 'businesses', 'ads'] as const;

/** The list that holds all the results of a domain. */
export const LIST_ENDPOINTS = {
  routes: 'listRoutes',
  riders: 'listRiders',
  businesses: 'listBusinesses',
  ads: 'listAds',
} as const;

const ROW_RENDERERS: {
  [Domain in SearchDomain]: (item: SearchItems[Domain], hasDivider: boolean) => ReactElement;
} = {
  routes: (route, hasDivider) => <RouteRow route={route} hasDivider={hasDivider} />,
  riders: (rider, hasDivider) => (
    <RiderRow
      rider={rider}
      subtitle={joinDetails(
        i18n.t(`common.regions.${rider.region}`),
        i18n.t(`common.levels.${rider.level}`),
      )}
      hasDivider={hasDivider}
    />
  ),
  businesses: (business, hasDivider) => <BusinessRow business={business} hasDivider={hasDivider} />,
  ads: (ad, hasDivider) => <AdRow ad={ad} hasDivider={hasDivider} />,
};

interface SearchRowProps<Domain extends SearchDomain> {
  domain: Domain;
  item: SearchItems[Domain];
  hasDivider: boolean;
}

export function SearchRow<Domain extends SearchDomain>(props: SearchRowProps<Domain>) {
  return ROW_RENDERERS[props.domain](props.item, props.hasDivider);
}
