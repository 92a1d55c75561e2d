import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetProposalQuery } from '../../api/generated/endpoints';
import type { ProposalDetail } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import QueryScreen from '../../components/QueryScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TrackMap from '../../components/TrackMap';
import { useServerAction } from '../../hooks/useServerAction';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import { useAppSelector } from '../../stores/hooks';
import { colors, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import RiderRow from '../community/RiderRow';
import RouteRow from '../routes/RouteRow';
import AnswerButtons from './AnswerButtons';
import { getProposalTitle, getUserName } from './chatLabels';
import { applyUnsentAnswers } from './proposalAnswers';
import ProposalBadge from './ProposalBadge';
import RideFacts from './RideFacts';

function CancelButton({ proposalId }: { proposalId: string }) {
  const { t } = useTranslation();
  const { runAction, isBusy } = useServerAction();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const confirmation = {
    title: t('chat.proposal.cancelTitle'),
    message: t('chat.proposal.cancelMessage'),
    confirmLabel: t('chat.proposal.cancelConfirm'),
    cancelLabel: t('chat.proposal.keep'),
    isDestructive: true,
  };
  // Unlike an answer, a cancellation is not queued.
  if (!isOnline) {
    return (
      <Text variant="metadata" isCentered>
        {t('chat.proposal.cancelOffline')}
      </Text>
    );
  }
  return (
    <Button
      variant="dangerLink"
      label={t('chat.proposal.cancel')}
      isBusy={isBusy}
      onPress={() => runAction('cancelProposal', { proposalId }, { confirmation })}
    />
  );
}

function ProposalView({ proposal, onRefresh }: { proposal: ProposalDetail; onRefresh(): unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId, route, riders } = proposal;
  const title = getProposalTitle(proposal);
  const isOpen = proposal.status === 'open';
  const organizerLabel = t('chat.proposal.organizer', { name: getUserName(proposal.organizer) });

  const actions = (
    <IconButton
      icon="chatbubbles-outline"
      label={t('chat.openChat')}
      onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
    />
  );
  const footer = isOpen && (
    <Button
      icon="play"
      label={t('chat.proposal.startRide')}
      onPress={() => navigation.navigate('Recorder', { routeId: route?.id })}
    />
  );

  return (
    <Screen title={t('chat.proposal.title')} actions={actions} footer={footer}>
      <ScrollContent onRefresh={onRefresh}>
        <Card style={styles.summary}>
          <View>
            {!isOpen && <ProposalBadge status={proposal.status} />}
            <Text variant="title">{title}</Text>
            <Text variant="metadata">{joinDetails(proposal.groupName, organizerLabel)}</Text>
          </View>
          {!!proposal.note && <Text isAuthored>{proposal.note}</Text>}
          <RideFacts ride={proposal} color={colors.body} />
          {isOpen && <AnswerButtons proposal={proposal} />}
        </Card>
        {route && (
          <Section title={t('chat.form.route')}>
            <Card isFlush>
              <TrackMap track={route} title={title} style={styles.map} />
              <View style={styles.rows}>
                <RouteRow route={route} hasDivider={false} />
              </View>
            </Card>
          </Section>
        )}
        {riders.length > 0 && proposal.status !== 'cancelled' && (
          <Section title={t('chat.proposal.riders')}>
            <Card isFlush style={styles.rows}>
              {riders.map((rider, index) => (
                <RiderRow key={rider.id} rider={rider} hasDivider={index < riders.length - 1} />
              ))}
            </Card>
          </Section>
        )}
        {isOpen && proposal.canCancel && <CancelButton proposalId={proposal.id} />}
      </ScrollContent>
    </Screen>
  );
}

export default function ProposalDetailScreen({ route }: RootScreenProps<'ProposalDetail'>) {
  const { t } = useTranslation();
  const query = useGetProposalQuery({ proposalId: route.params.proposalId });
  const answers = useOperations('answerProposal');
  return (
    <QueryScreen query={query} title={t('chat.proposal.title')}>
      {(proposal) => (
        <ProposalView proposal={applyUnsentAnswers(proposal, answers)} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.gutter },
  map: { height: 180, borderRadius: 0, borderWidth: 0 },
  rows: { paddingHorizontal: spacing.md },
});
