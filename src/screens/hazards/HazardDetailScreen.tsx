import { useTranslation } from 'react-i18next';

import { useGetHazardReportQuery } from '../../api/generated/endpoints';
import QueryScreen from '../../components/QueryScreen';
import type { RootScreenProps } from '../../navigation/types';
import QueuedReportDetail from './QueuedReportDetail';
import SentReportDetail from './SentReportDetail';
import { useQueuedReport } from './useUnsentReports';

export default function HazardDetailScreen({ route }: RootScreenProps<'HazardDetail'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const operation = useQueuedReport(reportId);
  const query = useGetHazardReportQuery({ reportId }, { skip: !!operation });
  if (operation) return <QueuedReportDetail operation={operation} />;
  return (
    <QueryScreen query={query} title={t('hazards.detail.title')}>
      {(report) => <SentReportDetail report={report} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
