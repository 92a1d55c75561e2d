import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetHazardReportQuery } from '../../../api/generated/endpoints';
import type { HazardReportDetail } from '../../../api/generated/endpoints';
import ButtonPair from '../../../components/ButtonPair';
import MenuRow from '../../../components/MenuRow';
import QueryScreen from '../../../components/QueryScreen';
import Section from '../../../components/Section';
import type { RootScreenProps } from '../../../navigation/types';
import HazardLayout from '../../hazards/HazardLayout';
import { getAuthorityName, isOpenStatus } from '../../hazards/presentation';
import StatusBadge from '../../hazards/StatusBadge';
import Timeline from '../../hazards/Timeline';
import { buildReportSteps } from '../../hazards/timelineSteps';
import HiddenBadge from '../HiddenBadge';

function RoutingSection({ report }: { report: HazardReportDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reportId, authority } = report;
  const { code } = authority;
  return (
    <Section title={t('editor.reports.routing')}>
      <View>
        <MenuRow
          icon="business-outline"
          tone="amber"
          title={code ? getAuthorityName(authority) : t('editor.reports.assign')}
          subtitle={t(code ? 'editor.reports.reassign' : 'editor.reports.noAuthority')}
          onPress={() => navigation.navigate('AssignAuthority', { reportId })}
        />
        {code && report.status === 'submitted' && (
          <>
            <MenuRow
              icon="mail-outline"
              tone="blue"
              title={t('editor.authorities.address')}
              subtitle={t(`editor.reports.${authority.hasAddress ? 'hasAddress' : 'addAddress'}`)}
              onPress={() => navigation.navigate('AuthorityAddress', { code })}
            />
            <MenuRow
              icon="call-outline"
              tone="green"
              title={t('editor.reports.forwarded.action')}
              subtitle={t('editor.reports.forwardHint')}
              onPress={() =>
                navigation.navigate('ReportDecision', { reportId, status: 'forwarded' })
              }
            />
          </>
        )}
      </View>
    </Section>
  );
}

export default function EditorReportScreen({ route, navigation }: RootScreenProps<'EditorReport'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const query = useGetHazardReportQuery({ reportId });

  const buildAction = (status: 'resolved' | 'rejected') => ({
    label: t(`editor.reports.${status}.action`),
    onPress: () => navigation.navigate('ReportDecision', { reportId, status }),
  });

  return (
    <QueryScreen query={query} title={t('hazards.detail.title')}>
      {(report) => (
        <HazardLayout
          hazard={report}
          badges={
            <>
              <StatusBadge status={report.status} />
              {report.hiddenAt && <HiddenBadge />}
            </>
          }
          footer={
            isOpenStatus(report.status) && (
              <ButtonPair primary={buildAction('resolved')} secondary={buildAction('rejected')} />
            )
          }
          onRefresh={query.refetch}
        >
          {isOpenStatus(report.status) && <RoutingSection report={report} />}
          <Timeline steps={buildReportSteps(report)} />
        </HazardLayout>
      )}
    </QueryScreen>
  );
}
