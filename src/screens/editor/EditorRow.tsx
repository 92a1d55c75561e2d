import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetEditorCountsQuery } from '../../api/generated/endpoints';
import MenuRow from '../../components/MenuRow';
import { useMe } from '../../hooks/useMe';
import { formatCount } from '../../utils/format';

function PendingItemsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useGetEditorCountsQuery(undefined, { skip: !useIsFocused() }).data;
  const count = counts && counts.reportCount + counts.caseCount + counts.claimCount;
  const describeCount = () =>
    count
      ? t('editor.waiting', { count, formattedCount: formatCount(count) })
      : t('editor.nothingWaiting');
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      tone="blue"
      title={t('editor.title')}
      subtitle={counts && describeCount()}
      onPress={() => navigation.navigate('EditorDashboard')}
    />
  );
}

/** The Me tab's row, for editors only. */
export default function EditorRow() {
  return useMe()?.isEditor ? <PendingItemsRow /> : null;
}
