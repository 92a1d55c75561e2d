import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HorseDetail, Stable } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import HeroScreen from '../../components/HeroScreen';
import Landscape from '../../components/Landscape';
import Photo from '../../components/Photo';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import Section from '../../components/Section';
import Text from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import CareRecordRow from './CareRecordRow';
import { listHorseRecords } from './dueDates';
import DueTiles from './DueTiles';
import EntityPendingBadge from './EntityPendingBadge';
import HorseMenuButton from './HorseMenuButton';
import { describeHorse } from './labels';
import ProfessionalsSection from './ProfessionalsSection';
import ReminderNotice from './ReminderNotice';
import RidesSection from './RidesSection';
import ShareHistoryButton from './ShareHistoryButton';
import { useDueCare, useHorse } from './useStable';

const SHOWN_RECORD_COUNT = 3;

interface HorseProps {
  stable: Stable;
  horse: HorseDetail;
}

function CareLogSection({ stable, horse }: HorseProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = listHorseRecords(stable, horse.id).slice(0, SHOWN_RECORD_COUNT);
  const action = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate('CareLog', { horseId: horse.id }),
  };
  return (
    <Section title={t('stable.log.title')} action={records.length > 0 ? action : undefined}>
      <View>
        {records.length === 0 && <Text>{t('stable.log.emptyMessage')}</Text>}
        {records.map((record, index) => (
          <CareRecordRow
            key={record.id}
            record={record}
            noteLineCount={1}
            hasDivider={index < records.length - 1}
          />
        ))}
      </View>
    </Section>
  );
}

function HorseContent({ stable, horse, onRefresh }: HorseProps & { onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const horseId = horse.id;
  const dueItems = useDueCare()?.filter((item) => item.horseId === horseId) ?? [];
  const hero = (
    <Photo
      url={horse.photoUrl}
      size="original"
      fallback={
        <Landscape hasRider seed={horseId} aspectRatio={1.4} style={StyleSheet.absoluteFill} />
      }
      style={styles.hero}
    />
  );
  const actions = (
    <>
      <ShareHistoryButton isFloating stable={stable} horse={horse} />
      <HorseMenuButton horse={horse} />
    </>
  );
  const footer = (
    <Button
      icon="add"
      label={t('stable.care.add')}
      onPress={() => navigation.navigate('AddCare', { horseId })}
    />
  );
  return (
    <HeroScreen title={horse.name} hero={hero} {...{ actions, footer, onRefresh }}>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {horse.name}
        </Text>
        <Text color={colors.secondary}>{describeHorse(horse)}</Text>
        <EntityPendingBadge entityId={horseId} />
      </View>
      <RefusalNotice
        entityId={horseId}
        onEdit={() => navigation.navigate('HorseForm', { horseId })}
      />
      {dueItems.length > 0 && (
        <Section title={t('stable.due.title')}>
          <DueTiles items={dueItems} />
          <ReminderNotice />
        </Section>
      )}
      <CareLogSection stable={stable} horse={horse} />
      <ProfessionalsSection stable={stable} horse={horse} />
      <RidesSection stable={stable} horse={horse} />
    </HeroScreen>
  );
}

export default function HorseDetailScreen({ route }: RootScreenProps<'HorseDetail'>) {
  const { t } = useTranslation();
  const query = useHorse(route.params.horseId);
  return (
    <QueryScreen query={query} title={t('stable.title')}>
      {(data) => <HorseContent {...data} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1 },
  heading: { gap: spacing.xs },
});
