import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isGone } from '../../api/errors';
import { useGetProposalQuery } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import TrackMap from '../../components/TrackMap';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useOperations } from '../../outbox/useOperations';
import { spacing, tones } from '../../theme';
import AnswerButtons from './AnswerButtons';
import { getProposalTitle, getUserName } from './chatLabels';
import { applyUnsentAnswers } from './proposalAnswers';
import ProposalBadge from './ProposalBadge';
import RideFacts from './RideFacts';

interface ProposalCardProps {
  proposalId: string;
  onLongPress: (options: { isDeletable: boolean }) => void;
}

export default function ProposalCard({ proposalId, onLongPress }: ProposalCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData, error, refetch } = useGetProposalQuery({ proposalId });
  const answers = useOperations('answerProposal');

  if (!currentData || isGone(error)) {
    const retry = { label: t('common.actions.retry'), onPress: refetch };
    return (
      <View style={styles.card}>
        {error ? (
          <Notice
            title={t('chat.proposal.title')}
            message={getErrorMessage(error)}
            action={isGone(error) ? undefined : retry}
          />
        ) : (
          <Skeleton shape="cards" count={1} />
        )}
      </View>
    );
  }

  const proposal = applyUnsentAnswers(currentData, answers);
  const title = getProposalTitle(proposal);
  const isOpen = proposal.status === 'open';
  return (
    <Card isFlush style={styles.card}>
      {isOpen && proposal.route && (
        <TrackMap track={proposal.route} title={title} style={styles.map} />
      )}
      <View style={styles.body}>
        <Touchable
          onPress={() => navigation.navigate('ProposalDetail', { proposalId })}
          onLongPress={() => onLongPress({ isDeletable: !isOpen })}
          style={styles.summary}
        >
          <Row>
            <ProposalBadge status={proposal.status} />
            <Text variant="label" color={tones.blue.text} numberOfLines={1} style={styles.name}>
              {getUserName(proposal.organizer)}
            </Text>
          </Row>
          <Text variant="section">{title}</Text>
          {!!proposal.note && (
            <Text isAuthored numberOfLines={4}>
              {proposal.note}
            </Text>
          )}
          <RideFacts ride={proposal} />
        </Touchable>
        {isOpen && <AnswerButtons proposal={proposal} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  map: { height: 130, borderRadius: 0, borderWidth: 0 },
  body: { gap: spacing.sm, padding: spacing.md },
  summary: { gap: spacing.xs },
  name: { flexShrink: 1 },
});
