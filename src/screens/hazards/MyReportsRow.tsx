import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListMyHazardReportsQuery } from '../../api/generated/endpoints';
import MenuRow from '../../components/MenuRow';
import { useOperations } from '../../outbox/useOperations';
import { useReportDraft } from './useUnsentReports';

export default function MyReportsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useListMyHazardReportsQuery({}, { skip: !useIsFocused() }).data?.items[0];
  const unsentCount = useOperations('createHazardReport').length;
  const draft = useReportDraft();

  const describeReports = () => {
    if (unsentCount > 0) return t('hazards.mine.unsent', { count: unsentCount });
    if (draft) return t('hazards.mine.hasDraft');
    if (!latest) return t('hazards.mine.none');
    return t('hazards.mine.latest', { status: t(`hazards.statuses.${latest.status}`) });
  };
  return (
    <MenuRow
      icon="warning-outline"
      tone="red"
      title={t('hazards.mine.title')}
      subtitle={describeReports()}
      onPress={() => navigation.navigate('MyReports')}
    />
  );
}
