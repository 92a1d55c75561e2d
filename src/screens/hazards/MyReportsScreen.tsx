import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import { FieldError } from '../../components/form/Field';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Metadata from '../../components/Metadata';
import Notice from '../../components/Notice';
import PendingBadge from '../../components/PendingBadge';
import Screen from '../../components/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import { getAuthorityName } from './presentation';
import ReportCard from './ReportCard';
import { mergeReportEntries } from './reportEntries';
import type { ReportEntry } from './reportEntries';
import { readQueuedReport } from './reportForm';
import StatusBadge from './StatusBadge';
import { useReportDraft } from './useUnsentReports';

export default function MyReportsScreen({ navigation }: RootScreenProps<'MyReports'>) {
  const { t } = useTranslation();
  const reports = usePagedQuery('listMyHazardReports', {});
  const operations = useOperations('createHazardReport');
  const entries = mergeReportEntries(useReportDraft(), operations, reports.items);
  const hasOnlyUnsent = !!entries && !reports.items && !!reports.error;
  const handleReport = () => navigation.navigate('ReportHazard');

  const renderEntry = (entry: ReportEntry) => {
    const handleOpen = () => navigation.navigate('HazardDetail', { reportId: entry.id });
    if (entry.kind === 'draft') {
      const badge = <Badge icon="create-outline" label={t('hazards.mine.draft')} />;
      return <ReportCard report={entry.values} badges={badge} onPress={handleReport} />;
    }
    if (entry.kind === 'queued') {
      const { operation } = entry;
      const badge = <PendingBadge operation={operation} />;
      return (
        <ReportCard report={readQueuedReport(operation)} badges={badge} onPress={handleOpen}>
          {operation.error && <FieldError message={getErrorMessage(operation.error)} />}
        </ReportCard>
      );
    }
    const { report } = entry;
    const badges = (
      <>
        <StatusBadge status={report.status} />
        {report.hiddenAt && <Badge icon="eye-off-outline" label={t('hazards.mine.hidden')} />}
        <Metadata icon="business-outline" label={getAuthorityName(report.authority)} />
      </>
    );
    return <ReportCard report={report} badges={badges} onPress={handleOpen} />;
  };

  const loadFailure = (
    <Notice
      tone="slate"
      icon="cloud-offline-outline"
      title={t('hazards.mine.listFailed')}
      action={{ label: t('common.actions.retry'), onPress: reports.refetch }}
    />
  );
  return (
    <Screen
      title={t('hazards.mine.title')}
      actions={<IconButton icon="add" label={t('hazards.report')} onPress={handleReport} />}
    >
      <List
        source={{ ...reports, items: entries }}
        renderItem={renderEntry}
        header={hasOnlyUnsent ? loadFailure : undefined}
        empty={{
          icon: 'fence',
          title: t('hazards.mine.emptyTitle'),
          message: t('hazards.mine.emptyMessage'),
          action: { label: t('hazards.report'), icon: 'add', onPress: handleReport },
        }}
      />
    </Screen>
  );
}
