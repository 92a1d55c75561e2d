import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import PendingBadge from '../../components/PendingBadge';
import { useRuntime } from '../../hooks/useRuntime';
import HazardLayout from './HazardLayout';
import { readQueuedReport } from './reportForm';
import type { ReportOperation } from './reportForm';
import Timeline from './Timeline';
import { buildQueuedSteps } from './timelineSteps';
import { useConfirmedDiscard } from './useUnsentReports';

export default function QueuedReportDetail({ operation }: { operation: ReportOperation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();

  const handleDiscard = useConfirmedDiscard(async () => {
    navigation.goBack();
    await outbox.discard(operation.id);
  });
  const handleEdit = () => navigation.navigate('ReportHazard', { reportId: operation.entityId });

  return (
    <HazardLayout
      hazard={readQueuedReport(operation)}
      badges={<PendingBadge operation={operation} />}
      actions={
        <IconButton
          isFloating
          icon="trash-outline"
          label={t('common.actions.delete')}
          onPress={handleDiscard}
        />
      }
      footer={
        operation.error && <Button label={t('hazards.detail.editAndSend')} onPress={handleEdit} />
      }
    >
      <Timeline steps={buildQueuedSteps(operation)} />
    </HazardLayout>
  );
}
