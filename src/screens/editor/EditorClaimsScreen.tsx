import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PendingClaim } from '../../api/generated/endpoints';
import ButtonPair from '../../components/ButtonPair';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import Metadata from '../../components/Metadata';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServerAction } from '../../hooks/useServerAction';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatPhone } from '../../utils/phones';
import { BUSINESS_TILES } from '../businesses/businessLabels';
import AccountRow from './accounts/AccountRow';
import { useBackAction } from './useBackAction';

function ClaimCard({ claim }: { claim: PendingClaim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isBusy } = useServerAction();
  const { id: claimId, businessId, businessName, businessType, claimant } = claim;

  const buildAction = (decision: 'approve' | 'reject') => ({
    label: t(`editor.claims.${decision}.action`),
    onPress: () =>
      runAction(
        `${decision}BusinessClaim`,
        { claimId },
        {
          invalidates: ['businesses'],
          successMessage: t(`editor.claims.${decision}.done`),
          confirmation: {
            title: t(`editor.claims.${decision}.title`),
            message: t(`editor.claims.${decision}.message`, {
              name: claimant.displayName,
              business: businessName,
            }),
            confirmLabel: t(`editor.claims.${decision}.confirm`),
            isDestructive: decision === 'reject',
          },
        },
      ),
  });

  return (
    <Card style={styles.card}>
      <View>
        <ListRow
          title={businessName}
          subtitle={t(`businesses.types.${businessType}`)}
          leading={<IconTile {...BUSINESS_TILES[businessType]} />}
          onPress={() => navigation.navigate('BusinessDetail', { businessId })}
        >
          <Metadata icon="call-outline" label={formatPhone(claim.businessPhone)} />
        </ListRow>
        <AccountRow
          user={claimant}
          subtitle={joinDetails(
            t(claim.isByOwner ? 'editor.claims.verification' : 'editor.claims.ownership'),
            formatAge(claim.createdAt),
          )}
        />
      </View>
      {!!claim.note && (
        <Text selectable isAuthored>
          {claim.note}
        </Text>
      )}
      <ButtonPair
        isCompact
        isDisabled={isBusy}
        primary={buildAction('approve')}
        secondary={buildAction('reject')}
      />
    </Card>
  );
}

export default function EditorClaimsScreen() {
  const { t } = useTranslation();
  const claims = usePagedQuery('listPendingClaims', {});
  const backAction = useBackAction();
  return (
    <Screen title={t('editor.claims.title')}>
      <List
        source={claims}
        renderItem={(claim) => <ClaimCard key={claim.id} claim={claim} />}
        empty={{
          icon: 'storefront-outline',
          title: t('editor.claims.emptyTitle'),
          message: t('editor.claims.emptyMessage'),
          action: backAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, paddingTop: spacing.xs } });
