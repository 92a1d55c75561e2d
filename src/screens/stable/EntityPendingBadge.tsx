import PendingBadge from '../../components/PendingBadge';
import { useEntityOperation } from '../../outbox/useEntityOperation';

export default function EntityPendingBadge({ entityId }: { entityId: string }) {
  const operation = useEntityOperation(entityId);
  return operation && <PendingBadge operation={operation} />;
}
