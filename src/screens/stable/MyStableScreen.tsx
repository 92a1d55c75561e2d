import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DueCareItem } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import DueCareRow from './DueCareRow';
import HorseCard from './HorseCard';
import ReminderNotice from './ReminderNotice';
import { useDueCare, useStable } from './useStable';

const COLLAPSED_ITEM_COUNT = 3;

function DueSection({ items }: { items: DueCareItem[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const toggleAction = {
    label: t(isExpanded ? 'stable.due.showFewer' : 'common.actions.seeAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={styles.header}>
      <ReminderNotice />
      <Section
        title={t('stable.due.title')}
        action={items.length > COLLAPSED_ITEM_COUNT ? toggleAction : undefined}
      >
        <Card style={styles.dueCard}>
          {shownItems.map((item, index) => (
            <DueCareRow key={item.id} item={item} hasDivider={index < shownItems.length - 1} />
          ))}
        </Card>
      </Section>
      <Section title={t('stable.horses')} />
    </View>
  );
}

export default function MyStableScreen({ navigation }: RootScreenProps<'MyStable'>) {
  const { t } = useTranslation();
  const { currentData: stable, error, refetch } = useStable();
  const dueItems = useDueCare() ?? [];
  const handleAddHorse = () => navigation.navigate('HorseForm');
  const footer = !!stable?.horses.length && (
    <Button
      icon="add"
      label={t('stable.care.add')}
      onPress={() => navigation.navigate('AddCare')}
    />
  );
  return (
    <Screen
      title={t('stable.title')}
      actions={<IconButton icon="add" label={t('stable.horse.add')} onPress={handleAddHorse} />}
      footer={footer}
    >
      <List
        source={{ items: stable?.horses, error, refetch }}
        header={dueItems.length > 0 ? <DueSection items={dueItems} /> : undefined}
        renderItem={(horse) => (
          <HorseCard
            horse={horse}
            nextItem={dueItems.find(({ horseId }) => horseId === horse.id)}
          />
        )}
        empty={{
          icon: 'horse-head',
          region: 'center',
          title: t('stable.empty.title'),
          message: t('stable.empty.message'),
          action: { label: t('stable.empty.action'), icon: 'add', onPress: handleAddHorse },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.section },
  dueCard: { paddingVertical: spacing.xs },
});
