import { useTranslation } from 'react-i18next';

import type { CareRecordDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import QueryScreen from '../../components/QueryScreen';
import { useDeferredClose } from '../../hooks/useDeferredClose';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/format';
import CareForm from './CareForm';
import { useStablePart } from './useStable';
import { deleteCareRecord } from './writes';

export default function EditCareScreen({ route }: RootScreenProps<'EditCare'>) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const confirmDeletion = useConfirmedDeletion();
  const { closeScreen } = useDeferredClose();
  const query = useStablePart((stable) => {
    const record = stable.careRecords.find(({ id }) => id === route.params.recordId);
    const horse = stable.horses.find(({ id }) => id === record?.horseId);
    return record && { stable, record, horse };
  });

  const handleDelete = (record: CareRecordDetail) =>
    confirmDeletion({
      title: t('stable.care.deleteTitle'),
      message: t('stable.care.deleteMessage'),
      onDelete: async () => {
        await deleteCareRecord(outbox, record);
        closeScreen();
      },
    });

  return (
    <QueryScreen query={query} title={t('stable.care.edit')} skeleton="rows">
      {({ stable, record, horse }) => (
        <CareForm
          title={joinDetails(t('stable.care.edit'), horse?.name)}
          stable={stable}
          record={record}
          defaultValues={{ ...record, horseIds: [record.horseId] }}
          actions={
            <IconButton
              icon="trash-outline"
              label={t('stable.care.delete')}
              onPress={() => handleDelete(record)}
            />
          }
        />
      )}
    </QueryScreen>
  );
}
