import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DueCareItem, HorseDetail } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Metadata from '../../components/Metadata';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { colors, spacing, tones } from '../../theme';
import { joinDetails } from '../../utils/format';
import { getDueTone } from './dueDates';
import EntityPendingBadge from './EntityPendingBadge';
import HorsePhoto from './HorsePhoto';
import { CARE_ICONS, describeDue, describeHorse, getCareLabel } from './labels';

interface HorseCardProps {
  horse: HorseDetail;
  nextItem: DueCareItem | undefined;
}

export default function HorseCard({ horse, nextItem }: HorseCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoSize = useIsNarrowLayout() ? 56 : 88;
  return (
    <Card onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}>
      <Row gap={spacing.md}>
        <HorsePhoto url={horse.photoUrl} size={photoSize} />
        <View style={styles.details}>
          <Text variant="header" numberOfLines={2}>
            {horse.name}
          </Text>
          <Text variant="metadata" numberOfLines={2}>
            {describeHorse(horse)}
          </Text>
          {nextItem ? (
            <Metadata
              icon={CARE_ICONS[nextItem.type]}
              label={joinDetails(getCareLabel(nextItem), describeDue(nextItem.nextDue))}
              color={tones[getDueTone(nextItem.nextDue)].text}
            />
          ) : (
            <Metadata icon="calendar-outline" label={t('stable.due.none')} />
          )}
          <EntityPendingBadge entityId={horse.id} />
        </View>
        <Icon name="chevron-forward" size={18} color={colors.secondary} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 2 },
});
