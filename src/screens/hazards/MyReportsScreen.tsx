import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import { DraftReportCard, QueuedReportCard, SentReportCard } from './MyReportCards';
import { mergeReportEntries } from './reportEntries';
import type { ReportEntry } from './reportEntries';
import { useReportDraft } from './useUnsentReports';

function renderEntry(entry: ReportEntry) {
  if (entry.kind === 'draft') return <DraftReportCard values={entry.values} />;
  if (entry.kind === 'queued') return <QueuedReportCard operation={entry.operation} />;
  return <SentReportCard report={entry.report} />;
}

export default function MyReportsScreen({ navigation }: RootScreenProps<'MyReports'>) {
  const { t } = useTranslation();
  const reports = usePagedQuery('listMyHazardReports', {});
  const operations = useOperations('createHazardReport');
  const entries = mergeReportEntries(useReportDraft(), operations, reports.items);
  const hasOnlyUnsent = !!entries && !reports.items && !!reports.error;
  const handleReport = () => navigation.navigate('ReportHazard');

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
