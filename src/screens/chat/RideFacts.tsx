import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProposalStatus } from '../../api/generated/endpoints';
import Metadata from '../../components/Metadata';
import { formatRideStart } from './chatLabels';

interface RideFactsProps {
  ride: {
    startsAt: string;
    meetingPoint: string;
    goingCount?: number;
    isRouteHidden?: boolean;
    status?: ProposalStatus;
  };
  color?: string;
}

export default function RideFacts({ ride, color }: RideFactsProps) {
  const { t } = useTranslation();
  const { startsAt, meetingPoint, goingCount, isRouteHidden, status } = ride;
  const meetingLabel = t('chat.proposal.meetingAt', { meetingPoint });
  return (
    <View>
      <Metadata icon="calendar-outline" label={formatRideStart(startsAt)} color={color} />
      <Metadata icon="location-outline" label={meetingLabel} color={color} />
      {goingCount !== undefined && status !== 'cancelled' && (
        <Metadata
          icon="people-outline"
          label={t('chat.proposal.going', { count: goingCount })}
          color={color}
        />
      )}
      {isRouteHidden && (
        <Metadata icon="lock-closed-outline" label={t('chat.proposal.routeHidden')} color={color} />
      )}
    </View>
  );
}
