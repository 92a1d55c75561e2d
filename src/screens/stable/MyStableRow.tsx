import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import { countDaysFromToday } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { describeDue, getCareLabel } from './labels';
import { useDueCare, useStable } from './useStable';

/** The row of the Me tab. */
export default function MyStableRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const horses = useStable().currentData?.horses;
  const dueItems = useDueCare() ?? [];

  const describeStable = () => {
    const [nextItem] = dueItems;
    const count = dueItems.filter(({ nextDue }) => countDaysFromToday(nextDue) < 0).length;
    if (count > 0) return t('stable.due.overdueCount', { count });
    if (nextItem) return joinDetails(getCareLabel(nextItem), describeDue(nextItem.nextDue));
    return t(horses?.length ? 'stable.due.none' : 'stable.empty.action');
  };

  return (
    <MenuRow
      icon="horse-head"
      tone="green"
      title={t('stable.title')}
      subtitle={horses && describeStable()}
      onPress={() => navigation.navigate('MyStable')}
    />
  );
}
