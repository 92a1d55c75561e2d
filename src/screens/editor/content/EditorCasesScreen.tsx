import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseStatus, ModerationCaseItem } from '../../../api/generated/endpoints';
import { zCaseStatus } from '../../../api/generated/schemas/zod.gen';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { formatAge } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { useBackAction } from '../useBackAction';
import CaseBadges from './CaseBadges';
import ContentCard from './ContentCard';

function CaseCard({ item }: { item: ModerationCaseItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typeName = t(`editor.types.${item.targetType}`);
  return (
    <ContentCard
      targetType={item.targetType}
      title={item.title || item.text || typeName}
      subtitle={joinDetails(
        typeName,
        formatAge(item.statusChangedAt),
        item.targetType !== 'profile' && item.author?.displayName,
      )}
      mediaUrl={item.mediaUrls[0]}
      badges={<CaseBadges item={item} />}
      onPress={() => navigation.navigate('EditorCase', { caseId: item.id })}
    />
  );
}

export default function EditorCasesScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CaseStatus>('pending');
  const cases = usePagedQuery('listModerationCases', { status });
  const backAction = useBackAction();

  return (
    <Screen title={t('editor.cases.title')}>
      <SegmentedTabs
        value={status}
        onChange={setStatus}
        tabs={zCaseStatus.options.map((value) => ({
          value,
          label: t(`editor.cases.tabs.${value}`),
        }))}
      />
      <List
        source={cases}
        renderItem={(item) => <CaseCard item={item} />}
        empty={{
          icon: 'flag-outline',
          title: t(status === 'pending' ? 'editor.nothingWaiting' : 'editor.emptyTab'),
          message: t('editor.cases.emptyMessage'),
          action: backAction,
        }}
      />
    </Screen>
  );
}
