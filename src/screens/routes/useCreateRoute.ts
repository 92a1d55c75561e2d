import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { RouteCreate } from '../../api/generated/endpoints';
import { useToast } from '../../components/overlays/ToastHost';
import { useRuntime } from '../../hooks/useRuntime';
import { buildRouteCreation } from './routeCreation';

/** `createRoute` queues the route and replaces the form with the route's detail. */
export function useCreateRoute() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const [routeId] = useState(() => createUuid());

  const createRoute = async (fields: Omit<RouteCreate, 'id'>) => {
    await outbox.enqueue(buildRouteCreation({ ...fields, id: routeId }));
    toast.show(t('routes.publish.done'));
    navigation.dispatch(StackActions.replace('RouteDetail', { routeId }));
  };
  return { routeId, createRoute };
}
