import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HazardAnswerKind, HazardReportDetail } from '../../api/generated/endpoints';
import ButtonPair from '../../components/ButtonPair';
import { useToast } from '../../components/overlays/ToastHost';
import { useConfirm } from '../../components/overlays/useConfirm';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useOperations } from '../../outbox/useOperations';

export default function HazardAnswerBar({ report }: { report: HazardReportDetail }) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const confirm = useConfirm();
  const queued = useOperations('setHazardAnswer').find(({ entityId }) => entityId === report.id);
  const myAnswer = queued?.args.hazardAnswerUpdate.answer ?? report.myAnswer;

  const confirmClosing = () =>
    confirm({
      title: t('hazards.detail.closeTitle'),
      message: t('hazards.detail.closeMessage'),
      confirmLabel: t('hazards.detail.close'),
    });

  const handleAnswer = async (answer: HazardAnswerKind) => {
    if (report.isMine && answer === 'cleared' && !(await confirmClosing())) return;
    const hazardAnswerUpdate = { answer, answeredAt: new Date().toISOString() };
    try {
      await outbox.enqueue(
        {
          endpoint: 'setHazardAnswer',
          args: { reportId: report.id, hazardAnswerUpdate },
          entityId: report.id,
          title: `${t(`hazards.categories.${report.category}`)}: ${t(`hazards.detail.${answer}`)}`,
        },
        queued?.id,
      );
      toast.show(t('hazards.detail.thanks'));
    } catch (cause) {
      toast.showError(cause);
    }
  };

  return (
    <>
      <Row wraps style={styles.prompt}>
        <Text variant="label" isCentered maxFontSizeMultiplier={1.2}>
          {t(myAnswer ? `hazards.detail.answered.${myAnswer}` : 'hazards.detail.question')}
        </Text>
        {queued && <PendingBadge operation={queued} />}
      </Row>
      <ButtonPair
        primary={{
          label: t('hazards.detail.still_there'),
          onPress: () => handleAnswer('still_there'),
        }}
        secondary={{ label: t('hazards.detail.cleared'), onPress: () => handleAnswer('cleared') }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { justifyContent: 'center' },
});
