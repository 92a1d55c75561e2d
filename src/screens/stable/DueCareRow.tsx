import { useNavigation } from '@react-navigation/native';

import type { DueCareItem } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getDueTone } from './dueDates';
import HorsePhoto from './HorsePhoto';
import { describeDue, getCareLabel } from './labels';

interface DueCareRowProps {
  item: DueCareItem;
  hasDivider?: boolean;
}

/** One item of `useDueCare`. It opens its horse. */
export default function DueCareRow({ item, hasDivider }: DueCareRowProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const badge = <Badge label={describeDue(item.nextDue)} tone={getDueTone(item.nextDue)} />;
  return (
    <ListRow
      title={joinDetails(getCareLabel(item), item.horseName)}
      subtitle={formatDate(item.nextDue, 'dayMonth')}
      leading={<HorsePhoto url={item.horsePhotoUrl} size={44} />}
      trailing={isNarrow ? undefined : badge}
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('HorseDetail', { horseId: item.horseId })}
    >
      {isNarrow && badge}
    </ListRow>
  );
}
