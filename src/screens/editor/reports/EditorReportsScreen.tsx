import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HazardStatus, HazardReportSummary } from '../../../api/generated/endpoints';
import { zHazardStatus } from '../../../api/generated/schemas/zod.gen';
import Badge from '../../../components/Badge';
import List from '../../../components/List';
import Metadata from '../../../components/Metadata';
import Screen from '../../../components/Screen';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getAuthorityName } from '../../hazards/presentation';
import ReportCard from '../../hazards/ReportCard';
import HiddenBadge from '../HiddenBadge';
import { useBackAction } from '../useBackAction';

function QueuedReportCard({ report }: { report: HazardReportSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { authority } = report;
  return (
    <ReportCard
      report={report}
      badges={
        <>
          {report.status === 'submitted' && !authority.hasAddress && (
            <Badge
              tone="amber"
              icon="alert-circle-outline"
              label={t(`editor.reports.${authority.code ? 'noAddress' : 'noAuthority'}`)}
            />
          )}
          {report.hiddenAt && <HiddenBadge />}
          {authority.code && (
            <Metadata icon="business-outline" label={getAuthorityName(authority)} />
          )}
        </>
      }
      onPress={() => navigation.navigate('EditorReport', { reportId: report.id })}
    />
  );
}

export default function EditorReportsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<HazardStatus>('submitted');
  const reports = usePagedQuery('listEditorReports', { status });
  const backAction = useBackAction();
  return (
    <Screen title={t('editor.reports.title')}>
      <SegmentedTabs
        value={status}
        onChange={setStatus}
        tabs={zHazardStatus.options.map((value) => ({
          value,
          label: t(`editor.reports.tabs.${value}`),
        }))}
      />
      <List
        source={reports}
        renderItem={(report) => <QueuedReportCard report={report} />}
        empty={{
          icon: 'fence',
          title: t(status === 'submitted' ? 'editor.nothingWaiting' : 'editor.emptyTab'),
          message: t('editor.reports.emptyMessage'),
          action: backAction,
        }}
      />
    </Screen>
  );
}
