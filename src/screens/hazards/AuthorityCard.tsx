import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLookUpAuthorityQuery } from '../../api/generated/endpoints';
import type { Authority, HazardCategory } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import type { IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import type { LatLng } from '../../services/map';
import { useAppSelector } from '../../stores/hooks';
import { colors, spacing } from '../../theme';
import { getAuthorityName } from './presentation';

const AUTHORITY_ICONS: Record<Authority['kind'], IconName> = {
  municipality: 'business-outline',
  parks: 'leaf-outline',
  editors: 'people-outline',
};

interface AuthorityCardProps {
  category: HazardCategory | null;
  position: LatLng | null;
}

/** Says who will receive the report, before it is sent. */
export default function AuthorityCard({ category, position }: AuthorityCardProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const args = category && position ? { category, ...position } : skipToken;
  const { currentData: authority, isError } = useLookUpAuthorityQuery(args);

  const describeAuthority = (): [title: string, message: string] => {
    if (authority) {
      const name = getAuthorityName(authority);
      if (authority.kind === 'editors') return [name, t('hazards.authority.editors')];
      return [name, t(`hazards.authority.${authority.hasAddress ? 'forwards' : 'noAddress'}`)];
    }
    if (isError || !isOnline) {
      return [t('hazards.authority.deferred'), t('hazards.authority.deferredMessage')];
    }
    const state = args === skipToken ? 'needsInput' : 'checking';
    return [t('hazards.authority.title'), t(`hazards.authority.${state}`)];
  };
  const [title, message] = describeAuthority();

  return (
    <Card style={[styles.card, authority && styles.knownCard]}>
      <IconTile
        icon={AUTHORITY_ICONS[authority?.kind ?? 'municipality']}
        tone={authority ? 'amber' : 'slate'}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="metadata">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderStartWidth: 4 },
  knownCard: { borderStartColor: colors.accent },
  texts: { flex: 1 },
});
