import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CareType } from '../../api/generated/endpoints';
import { zCareType } from '../../api/generated/schemas/zod.gen';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import List from '../../components/List';
import QueryScreen from '../../components/QueryScreen';
import Screen from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/format';
import CareRecordRow from './CareRecordRow';
import { listHorseRecords } from './dueDates';
import { CARE_ICONS } from './labels';
import ShareHistoryButton from './ShareHistoryButton';
import { useHorse } from './useStable';

export default function CareLogScreen({ route, navigation }: RootScreenProps<'CareLog'>) {
  const { t } = useTranslation();
  const { horseId } = route.params;
  const query = useHorse(horseId);
  const [type, setType] = useState<CareType>();
  const handleAdd = () => navigation.navigate('AddCare', { horseId, type });
  return (
    <QueryScreen query={query} title={t('stable.log.title')} skeleton="rows">
      {({ stable, horse }) => (
        <Screen
          title={joinDetails(t('stable.log.title'), horse.name)}
          background={colors.card}
          actions={<ShareHistoryButton stable={stable} horse={horse} />}
          footer={<Button icon="add" label={t('stable.care.add')} onPress={handleAdd} />}
        >
          <ChipRow>
            <Chip label={t('common.all')} isSelected={!type} onPress={() => setType(undefined)} />
            {zCareType.options.map((option) => (
              <Chip
                key={option}
                label={t(`stable.careTypes.${option}`)}
                isSelected={option === type}
                onPress={() => setType(option)}
              />
            ))}
          </ChipRow>
          <List
            source={{
              items: listHorseRecords(stable, horseId).filter(
                (record) => !type || record.type === type,
              ),
              refetch: query.refetch,
            }}
            gap={0}
            paddingTop={0}
            renderItem={(record) => <CareRecordRow record={record} />}
            empty={{
              icon: CARE_ICONS[type ?? 'other'],
              title: t(type ? 'stable.log.noneOfType' : 'stable.log.emptyTitle'),
              message: t(type ? 'stable.log.noneOfTypeMessage' : 'stable.log.emptyMessage'),
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
