import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HorseDetail, ProfessionalDetail, Stable } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { tones } from '../../theme';
import { joinDetails } from '../../utils/format';
import { formatPhone } from '../../utils/phones';
import { BUSINESS_TILES } from '../businesses/businessLabels';
import { useBusinessContact } from '../businesses/useBusinessContact';
import EntityPendingBadge from './EntityPendingBadge';
import { unlinkProfessional } from './writes';

interface ProfessionalRowProps {
  professional: ProfessionalDetail;
  hasDivider: boolean;
}

function ProfessionalRow({ professional, hasDivider }: ProfessionalRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const showMenu = useActionMenu();
  const confirmDeletion = useConfirmedDeletion();
  const { id, horseId, businessId, name, phone, role } = professional;
  const { copyNumber, dialNumber } = useBusinessContact(phone);
  const isNarrow = useIsNarrowLayout();
  const roleLabel = t(`businesses.types.${role}`);

  const handleUnlink = () =>
    confirmDeletion({
      title: t('stable.professionals.unlinkTitle', { name }),
      message: t('stable.professionals.unlinkMessage'),
      confirmLabel: t('stable.professionals.unlink'),
      onDelete: () => unlinkProfessional(outbox, professional),
    });
  const handlePress = () =>
    showMenu(name, [
      businessId !== null && {
        label: t('stable.professionals.openListing'),
        icon: 'storefront-outline',
        onPress: () => navigation.navigate('BusinessDetail', { businessId }),
      },
      { label: t('businesses.detail.copy'), icon: 'copy-outline', onPress: copyNumber },
      businessId === null && {
        label: t('common.actions.edit'),
        icon: 'create-outline',
        onPress: () =>
          navigation.navigate('ProfessionalContactForm', { horseId, professionalId: id }),
      },
      {
        label: t('stable.professionals.unlink'),
        icon: 'unlink-outline',
        isDestructive: true,
        onPress: handleUnlink,
      },
    ]);

  return (
    <ListRow
      title={name}
      subtitle={isNarrow ? roleLabel : joinDetails(roleLabel, formatPhone(phone))}
      leading={<IconTile {...BUSINESS_TILES[role]} />}
      trailing={
        <IconButton
          icon="call"
          color={tones.green.text}
          label={t('stable.professionals.call', { name })}
          onPress={dialNumber}
        />
      }
      hasDivider={hasDivider}
      onPress={handlePress}
    >
      {isNarrow && <Text variant="metadata">{formatPhone(phone)}</Text>}
      <EntityPendingBadge entityId={id} />
    </ListRow>
  );
}

interface ProfessionalsSectionProps {
  stable: Stable;
  horse: HorseDetail;
}

export default function ProfessionalsSection({ stable, horse }: ProfessionalsSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const professionals = stable.professionals.filter(({ horseId }) => horseId === horse.id);
  const action = {
    label: t('stable.professionals.add'),
    onPress: () => navigation.navigate('LinkProfessional', { horseId: horse.id }),
  };
  return (
    <Section title={t('stable.professionals.title')} action={action}>
      <View>
        {professionals.length === 0 && <Text>{t('stable.professionals.empty')}</Text>}
        {professionals.map((professional, index) => (
          <ProfessionalRow
            key={professional.id}
            professional={professional}
            hasDivider={index < professionals.length - 1}
          />
        ))}
      </View>
    </Section>
  );
}
