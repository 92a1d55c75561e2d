import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetEditorCountsQuery } from '../../api/generated/endpoints';
import MenuRow from '../../components/MenuRow';
import LoadFailureNotice from '../../components/LoadFailureNotice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { RootScreenProps } from '../../navigation/types';
import { colors } from '../../theme';
import CountTile from './CountTile';

const SECTIONS = {
  queues: [
    { key: 'reports', screen: 'EditorReports', icon: 'warning-outline', tone: 'amber' },
    { key: 'cases', screen: 'EditorCases', icon: 'flag-outline', tone: 'red' },
    { key: 'claims', screen: 'EditorClaims', icon: 'storefront-outline', tone: 'green' },
    { key: 'ads', screen: 'EditorAds', icon: 'pricetag-outline', tone: 'blue' },
  ],
  publishing: [
    { key: 'articles', screen: 'EditorArticles', icon: 'newspaper-outline', tone: 'amber' },
    { key: 'events', screen: 'EditorEvents', icon: 'calendar-outline', tone: 'blue' },
  ],
  administration: [
    { key: 'authorities', screen: 'EditorAuthorities', icon: 'business-outline', tone: 'slate' },
    { key: 'accounts', screen: 'EditorAccounts', icon: 'people-outline', tone: 'slate' },
    { key: 'log', screen: 'EditorLog', icon: 'time-outline', tone: 'slate' },
  ],
} as const;

const TILES = [
  { key: 'reportCount', screen: 'EditorReports', icon: 'warning-outline' },
  { key: 'caseCount', screen: 'EditorCases', icon: 'flag-outline' },
  { key: 'claimCount', screen: 'EditorClaims', icon: 'storefront-outline' },
] as const;

export default function EditorDashboardScreen({ navigation }: RootScreenProps<'EditorDashboard'>) {
  const { t } = useTranslation();
  const { currentData: counts, error, refetch } = useGetEditorCountsQuery();
  useRefetchOnReturn(refetch);

  const renderSection = (name: keyof typeof SECTIONS) => (
    <Section title={t(`editor.sections.${name}`)}>
      <View>
        {SECTIONS[name].map(({ key, screen, icon, tone }) => (
          <MenuRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`editor.${key}.title`)}
            subtitle={t(`editor.${key}.subtitle`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
    </Section>
  );

  return (
    <Screen title={t('editor.title')} background={colors.card}>
      <ScrollContent onRefresh={refetch}>
        <Row>
          {TILES.map(({ key, screen, icon }) => (
            <CountTile
              key={key}
              icon={icon}
              label={t(`editor.tiles.${key}`)}
              count={counts?.[key]}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Row>
        {!counts && !!error && <LoadFailureNotice error={error} onRetry={refetch} />}
        {renderSection('queues')}
        {renderSection('publishing')}
        {renderSection('administration')}
      </ScrollContent>
    </Screen>
  );
}
