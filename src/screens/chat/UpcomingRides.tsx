import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListUpcomingProposalsQuery } from '../../api/generated/endpoints';
import type { ProposalSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import LoadFailureNotice from '../../components/LoadFailureNotice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useOperations } from '../../outbox/useOperations';
import { spacing } from '../../theme';
import { getProposalTitle } from './chatLabels';
import { applyUnsentAnswers } from './proposalAnswers';
import RideFacts from './RideFacts';

interface UpcomingRidesProps {
  groupId: string;
  conversationId: string;
}

function UpcomingRide({ proposal }: { proposal: ProposalSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('ProposalDetail', { proposalId: proposal.id })}
      style={styles.card}
    >
      <Row>
        <Text variant="cardTitle" style={styles.title}>
          {getProposalTitle(proposal)}
        </Text>
        {proposal.isGoing && (
          <Badge tone="green" icon="checkmark" label={t('chat.proposal.answerYes')} />
        )}
      </Row>
      <RideFacts ride={proposal} />
    </Card>
  );
}

/** A section of the group's screen, for its members. */
export default function UpcomingRides({ groupId, conversationId }: UpcomingRidesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData, error, refetch } = useListUpcomingProposalsQuery({ groupId });
  const answers = useOperations('answerProposal');

  const renderRides = () => {
    if (currentData?.items.length === 0) return <Text>{t('chat.upcoming.empty')}</Text>;
    if (currentData) {
      return currentData.items.map((proposal) => (
        <UpcomingRide key={proposal.id} proposal={applyUnsentAnswers(proposal, answers)} />
      ));
    }
    if (!error) return <Skeleton shape="rows" count={1} />;
    return <LoadFailureNotice error={error} onRetry={refetch} />;
  };

  const action = {
    label: t('chat.proposal.create'),
    onPress: () => navigation.navigate('ProposalForm', { conversationId }),
  };
  return (
    <Section title={t('chat.upcoming.title')} action={action}>
      {renderRides()}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  title: { flex: 1 },
});
