import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetModerationCaseQuery } from '../../../api/generated/endpoints';
import type { ModerationCaseItem } from '../../../api/generated/endpoints';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryScreen from '../../../components/QueryScreen';
import Section from '../../../components/Section';
import type { RootScreenProps } from '../../../navigation/types';
import { countReasons } from '../presentation';
import CaseBadges from './CaseBadges';
import ContentReview from './ContentReview';

function CaseContent({ item }: { item: ModerationCaseItem }) {
  const { t } = useTranslation();
  const reasonCounts = countReasons(item.reasons);
  return (
    <ContentReview
      subject={{ caseId: item.id }}
      targetType={item.targetType}
      content={item}
      badges={<CaseBadges item={item} />}
      isHidden={item.hiddenReason !== null}
      isPending={item.status === 'pending'}
      suggestedReason={item.hiddenReason ?? reasonCounts[0]?.reason}
    >
      {item.status === 'hidden' && item.hiddenReason && (
        <Notice
          tone="slate"
          icon="eye-off-outline"
          title={t('editor.cases.shownReason')}
          message={t(`moderation.reasons.${item.hiddenReason}`)}
        />
      )}
      {reasonCounts.length > 0 && (
        <Section title={t('editor.cases.reasons')}>
          <Card style={styles.reasons}>
            {reasonCounts.map(({ reason, count }, index) => (
              <ListRow
                key={reason}
                title={t(`moderation.reasons.${reason}`)}
                subtitle={t('editor.cases.flagCount', { count })}
                leading={<IconTile icon="flag-outline" tone="amber" />}
                hasDivider={index < reasonCounts.length - 1}
              />
            ))}
          </Card>
        </Section>
      )}
    </ContentReview>
  );
}

export default function EditorCaseScreen({ route }: RootScreenProps<'EditorCase'>) {
  const { t } = useTranslation();
  const query = useGetModerationCaseQuery(route.params);
  return (
    <QueryScreen query={query} title={t('editor.cases.title')}>
      {(item) => <CaseContent item={item} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ reasons: { paddingVertical: 0 } });
