import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProposalStatus, ProposalSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import { FieldError } from '../../components/form/Field';
import Icon from '../../components/Icon';
import Metadata from '../../components/Metadata';
import { useToast } from '../../components/overlays/ToastHost';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useOperations } from '../../outbox/useOperations';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatRideStart } from './chatLabels';
import { buildAnswerRequest } from './chatOperations';

const STATUS_TONES = { open: 'amber', cancelled: 'red', ended: 'slate' } as const;

export function ProposalBadge({ status }: { status: ProposalStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`chat.proposal.statuses.${status}`)} />;
}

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

export function RideFacts({ ride, color }: RideFactsProps) {
  const { t } = useTranslation();
  const { startsAt, meetingPoint, goingCount, isRouteHidden, status } = ride;
  const meetingLabel = t('chat.proposal.meetingAt', { meetingPoint });
  return (
    <View>
      <Metadata icon="calendar-outline" label={formatRideStart(startsAt)} color={color} />
      <Metadata icon="location-outline" label={meetingLabel} color={color} />
      {goingCount !== undefined && status !== 'cancelled' && (
        <Metadata icon="people-outline" label={t('chat.proposal.going', { count: goingCount })} />
      )}
      {isRouteHidden && (
        <Metadata icon="lock-closed-outline" label={t('chat.proposal.routeHidden')} />
      )}
    </View>
  );
}

/** Going or not. `proposal` already includes any unsent answer. */
export function AnswerButtons({ proposal }: { proposal: ProposalSummary }) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const unsent = useOperations('answerProposal').find(({ entityId }) => entityId === proposal.id);

  const renderButton = (isGoing: boolean) => {
    const isChosen = proposal.isGoing === isGoing;
    const request = buildAnswerRequest(proposal.id, isGoing);
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={() => outbox.enqueue(request, unsent?.id).catch(toast.showError)}
        style={[styles.answer, isChosen && (isGoing ? styles.going : styles.notGoing)]}
      >
        {isChosen && <Icon name={isGoing ? 'checkmark' : 'close'} size={18} />}
        <Text variant="cardTitle" isCentered style={styles.answerLabel}>
          {t(isGoing ? 'chat.proposal.answerYes' : 'chat.proposal.answerNo')}
        </Text>
      </Touchable>
    );
  };

  return (
    <>
      <Row role="radiogroup">
        {renderButton(true)}
        {renderButton(false)}
      </Row>
      {unsent?.error && <FieldError message={getErrorMessage(unsent.error)} />}
      {unsent && !unsent.error && <PendingBadge operation={unsent} />}
    </>
  );
}

const styles = StyleSheet.create({
  answer: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  going: { borderColor: colors.accent, backgroundColor: colors.accent },
  notGoing: { borderColor: colors.heading, backgroundColor: colors.divider },
  answerLabel: { flexShrink: 1 },
});
