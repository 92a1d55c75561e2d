import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HazardReportSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import { FieldError } from '../../components/form/Field';
import Metadata from '../../components/Metadata';
import PendingBadge from '../../components/PendingBadge';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getAuthorityName } from './presentation';
import ReportCard from './ReportCard';
import { readQueuedReport } from './reportForm';
import type { ReportOperation, ReportValues } from './reportForm';
import StatusBadge from './StatusBadge';

export function DraftReportCard({ values }: { values: ReportValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ReportCard
      report={values}
      badges={<Badge icon="create-outline" label={t('hazards.mine.draft')} />}
      onPress={() => navigation.navigate('ReportHazard')}
    />
  );
}

export function QueuedReportCard({ operation }: { operation: ReportOperation }) {
  const navigation = useNavigation();
  return (
    <ReportCard
      report={readQueuedReport(operation)}
      badges={<PendingBadge operation={operation} />}
      onPress={() => navigation.navigate('HazardDetail', { reportId: operation.entityId })}
    >
      {operation.error && <FieldError message={getErrorMessage(operation.error)} />}
    </ReportCard>
  );
}

export function SentReportCard({ report }: { report: HazardReportSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges = (
    <>
      <StatusBadge status={report.status} />
      {report.hiddenAt && <Badge icon="eye-off-outline" label={t('hazards.mine.hidden')} />}
      <Metadata icon="business-outline" label={getAuthorityName(report.authority)} />
    </>
  );
  return (
    <ReportCard
      report={report}
      badges={badges}
      onPress={() => navigation.navigate('HazardDetail', { reportId: report.id })}
    />
  );
}
