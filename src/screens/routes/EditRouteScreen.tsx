import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import { buildRouteCreation } from './routeCreation';
import RouteForm from './RouteForm';
import type { RouteFormValues } from './RouteForm';
import { useRoute } from './useRoute';

export default function EditRouteScreen({
  route: { params },
  navigation,
}: RootScreenProps<'EditRoute'>) {
  const { routeId } = params;
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const result = useRoute(routeId);
  const updates = useOperations('updateRoute');
  // A creation that is merely unsent may be in flight, so only a refused one is replaced.
  const refusedCreation = result.creation?.error ? result.creation : undefined;

  const handleSubmit = async ({ trimsEndpoints, ...routeUpdate }: RouteFormValues) => {
    // The form holds every earlier edit, so it supersedes them, refused or not.
    const supersededIds = updates
      .filter(({ entityId }) => entityId === routeId)
      .map(({ id }) => id);
    if (refusedCreation) {
      const routeCreate = { ...refusedCreation.args.routeCreate, ...routeUpdate, trimsEndpoints };
      await outbox.enqueue(buildRouteCreation(routeCreate), refusedCreation.id);
    } else {
      await outbox.enqueue({
        endpoint: 'updateRoute',
        args: { routeId, routeUpdate },
        entityId: routeId,
        title: t('routes.operations.update', { title: routeUpdate.title }),
        mediaUrls: routeUpdate.photoUrls,
      });
    }
    await outbox.discard(...supersededIds);
    toast.show(t('common.saved'));
    navigation.goBack();
  };

  return (
    <QueryScreen query={result} title={t('routes.edit')} skeleton="rows">
      {(route) => (
        <RouteForm
          title={t('routes.edit')}
          source={refusedCreation && route.geometry ? route : undefined}
          defaultValues={{
            title: route.title,
            description: route.description,
            region: route.region,
            difficulty: route.difficulty,
            ridingType: route.ridingType,
            facts: route.facts,
            photoUrls: route.photoUrls,
            visibility: route.visibility,
            trimsEndpoints: refusedCreation?.args.routeCreate.trimsEndpoints ?? true,
          }}
          onSubmit={handleSubmit}
        />
      )}
    </QueryScreen>
  );
}
