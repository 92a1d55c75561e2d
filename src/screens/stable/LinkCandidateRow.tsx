import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/format';
import { BUSINESS_TILES } from '../businesses/businessLabels';
import type { LinkCandidate } from './linkCandidates';

interface LinkCandidateRowProps extends LinkCandidate {
  serviceArea?: string;
  isLinked: boolean;
  onLink: (candidate: LinkCandidate) => void;
}

export default function LinkCandidateRow(props: LinkCandidateRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessId, name, phone, role, serviceArea, isLinked, onLink } = props;
  const detail = businessId ? serviceArea : t('stable.professionals.privateContact');
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(t(`businesses.types.${role}`), detail)}
      leading={<IconTile {...BUSINESS_TILES[role]} />}
      onPress={businessId ? () => navigation.navigate('BusinessDetail', { businessId }) : undefined}
      trailing={
        isLinked ? (
          <Badge tone="green" icon="checkmark" label={t('stable.professionals.linked')} />
        ) : (
          <IconButton
            icon="add-circle"
            color={colors.accentText}
            label={t('stable.professionals.link', { name })}
            onPress={() => onLink({ businessId, name, phone, role })}
          />
        )
      }
    />
  );
}
