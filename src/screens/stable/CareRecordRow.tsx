import { useNavigation } from '@react-navigation/native';

import type { CareRecordDetail } from '../../api/generated/endpoints';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { colors } from '../../theme';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import EntityPendingBadge from './EntityPendingBadge';
import { CARE_ICONS, getCareLabel } from './labels';

interface CareRecordRowProps {
  record: CareRecordDetail;
  hasDivider?: boolean;
  /** Without it the notes are shown in full. */
  noteLineCount?: number;
}

export default function CareRecordRow({ record, hasDivider, noteLineCount }: CareRecordRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getCareLabel(record)}
      subtitle={joinDetails(formatDate(record.date, 'dayMonthYear'), record.performedBy)}
      leading={<IconTile icon={CARE_ICONS[record.type]} />}
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('EditCare', { recordId: record.id })}
    >
      {record.notes !== '' && (
        <Text variant="metadata" color={colors.body} numberOfLines={noteLineCount}>
          {record.notes}
        </Text>
      )}
      <EntityPendingBadge entityId={record.id} />
    </ListRow>
  );
}
