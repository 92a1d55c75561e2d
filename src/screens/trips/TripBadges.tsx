import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import { VISIBILITY_ICONS } from '../../components/form/commonChoices';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import { spacing } from '../../theme';
import type { ListedTrip } from './pendingTrips';

const VISIBILITY_TONES = { private: 'slate', friends: 'blue', public: 'green' } as const;

export default function TripBadges({
  trip: { visibility, operation },
}: {
  trip: Pick<ListedTrip, 'visibility' | 'operation'>;
}) {
  const { t } = useTranslation();
  return (
    <Row wraps gap={spacing.xs}>
      <Badge
        tone={VISIBILITY_TONES[visibility]}
        icon={VISIBILITY_ICONS[visibility]}
        label={t(`common.visibility.${visibility}`)}
      />
      {operation && <PendingBadge operation={operation} />}
    </Row>
  );
}
