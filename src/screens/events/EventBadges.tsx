import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import DraftBadge from '../../components/publishing/DraftBadge';
import Row from '../../components/Row';
import { spacing } from '../../theme';
import { hasEnded, TYPE_TONES } from './presentation';

interface EventBadgesProps {
  event: EventSummary;
  children?: ReactNode;
}

export default function EventBadges({ event, children }: EventBadgesProps) {
  const { t } = useTranslation();
  const isRunning = Date.parse(event.startsAt) <= Date.now() && !hasEnded(event);
  return (
    <Row wraps gap={spacing.xs}>
      <Badge label={t(`events.types.${event.type}`)} tone={TYPE_TONES[event.type]} />
      {!event.publishedAt && <DraftBadge />}
      {isRunning && <Badge label={t('events.running')} tone="green" icon="pulse" />}
      {hasEnded(event) && <Badge label={t('events.ended')} />}
      {children}
    </Row>
  );
}
