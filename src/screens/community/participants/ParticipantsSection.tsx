import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import Section from '../../../components/Section';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServerAction } from '../../../hooks/useServerAction';
import RiderRow from '../RiderRow';
import { useParticipant } from './useParticipant';

function ParticipantRow({ riderId }: { riderId: string }) {
  const rider = useParticipant(riderId);
  return rider ? <RiderRow rider={rider} /> : null;
}

interface ParticipantsSectionProps {
  tripId: string;
  participantIds: string[];
}

export default function ParticipantsSection({ tripId, participantIds }: ParticipantsSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accountId } = useRuntime().session;
  const { runAction, isBusy } = useServerAction();
  if (participantIds.length === 0) return null;

  const handleLeave = () =>
    runAction(
      'leaveTrip',
      { tripId },
      {
        onSuccess: navigation.goBack,
        successMessage: t('community.participants.hasLeft'),
        confirmation: {
          title: t('community.participants.leaveTitle'),
          message: t('community.participants.leaveMessage'),
          confirmLabel: t('community.participants.leave'),
          isDestructive: true,
        },
      },
    );

  return (
    <Section title={t('community.participants.title')}>
      <View>
        {participantIds.map((id) => (
          <ParticipantRow key={id} riderId={id} />
        ))}
        {participantIds.some((id) => id === accountId) && (
          <Button
            variant="dangerLink"
            isCompact
            label={t('community.participants.leave')}
            isBusy={isBusy}
            onPress={handleLeave}
          />
        )}
      </View>
    </Section>
  );
}
