import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProposalSummary } from '../../api/generated/endpoints';
import { FieldError } from '../../components/form/Field';
import Icon from '../../components/Icon';
import { useToast } from '../../components/overlays/ToastHost';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useOperations } from '../../outbox/useOperations';
import { colors, radii, sizes, spacing } from '../../theme';
import { buildAnswerRequest } from './chatOperations';

/** Going or not. `proposal` already includes any unsent answer. */
export default function AnswerButtons({ proposal }: { proposal: ProposalSummary }) {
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
