import { useTranslation } from 'react-i18next';

import type { HazardReportDetail } from '../../api/generated/endpoints';
import Metadata from '../../components/Metadata';
import Notice from '../../components/Notice';
import HiddenNotice from '../moderation/HiddenNotice';
import ReportButton from '../moderation/ReportButton';
import HazardAnswerBar from './HazardAnswerBar';
import HazardLayout from './HazardLayout';
import { describeLastSighting, getAuthorityName, isOpenStatus } from './presentation';
import StatusBadge from './StatusBadge';
import Timeline from './Timeline';
import { buildReportSteps } from './timelineSteps';

interface SentReportDetailProps {
  report: HazardReportDetail;
  onRefresh: () => unknown;
}

export default function SentReportDetail({ report, onRefresh }: SentReportDetailProps) {
  const { t } = useTranslation();
  const isOpen = isOpenStatus(report.status);
  const hasTimeline = report.history.length > 0;
  const badges = (
    <>
      <StatusBadge status={report.status} />
      <Metadata icon="business-outline" label={getAuthorityName(report.authority)} />
    </>
  );

  return (
    <HazardLayout
      hazard={report}
      badges={badges}
      actions={
        !report.isMine && <ReportButton isFloating targetType="hazard" targetId={report.id} />
      }
      footer={isOpen && <HazardAnswerBar report={report} />}
      onRefresh={onRefresh}
    >
      {report.hiddenAt && <HiddenNotice targetType="hazard" targetId={report.id} />}
      {isOpen && report.confirmationCount > 0 && (
        <Notice
          icon="eye-outline"
          title={t('hazards.detail.confirmations', { count: report.confirmationCount })}
          message={describeLastSighting(report)}
        />
      )}
      {isOpen && report.clearedCount > 0 && (
        <Notice tone="blue" title={t('hazards.detail.clearedOnce')} />
      )}
      {report.status === 'resolved' && !hasTimeline && (
        <Notice tone="green" icon="checkmark-circle-outline" title={t('hazards.detail.closed')} />
      )}
      {hasTimeline && <Timeline steps={buildReportSteps(report)} />}
    </HazardLayout>
  );
}
