import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { NearbyHazard } from '../../api/generated/endpoints';
import Notice from '../../components/Notice';
import { formatDistance, joinDetails } from '../../utils/format';
import { CATEGORY_ICONS, describeLastSighting } from './presentation';

export default function NearbyHazardNotice({ hazard }: { hazard: NearbyHazard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="blue"
      icon={CATEGORY_ICONS[hazard.category]}
      title={t('hazards.form.nearby', { category: t(`hazards.categories.${hazard.category}`) })}
      message={joinDetails(
        t('hazards.form.nearbyDistance', { distance: formatDistance(hazard.distanceM / 1000) }),
        describeLastSighting(hazard),
      )}
      action={{
        label: t('hazards.form.nearbyAction'),
        onPress: () => navigation.navigate('HazardDetail', { reportId: hazard.id }),
      }}
    />
  );
}
