import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RiderProfile } from '../../../api/generated/endpoints';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import RiderBand from '../../../components/RiderBand';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/format';
import { useFriendshipActions } from './useFriendshipActions';

function ProfileButtons({ rider }: { rider: RiderProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBusy, ...actions } = useFriendshipActions(rider);
  const state = rider.friendshipState;
  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <View style={styles.buttons}>
      {state === 'incoming' && (
        <>
          <Text variant="label" isCentered>
            {t('community.profile.incoming', { name: rider.displayName })}
          </Text>
          <Row>
            <Button
              {...buttonProps}
              icon="checkmark"
              label={t('community.friends.accept')}
              isDisabled={isBusy}
              onPress={actions.acceptRequest}
            />
            <Button
              {...buttonProps}
              variant="outline"
              label={t('community.friends.decline')}
              isDisabled={isBusy}
              onPress={actions.declineRequest}
            />
          </Row>
        </>
      )}
      <Row>
        {state === 'none' && (
          <Button
            {...buttonProps}
            icon="person-add"
            label={t('community.friends.addFriend')}
            isBusy={isBusy}
            onPress={actions.sendRequest}
          />
        )}
        {state === 'outgoing' && (
          <Button
            {...buttonProps}
            variant="outline"
            label={t('community.friends.cancel')}
            isBusy={isBusy}
            onPress={actions.cancelRequest}
          />
        )}
        <Button
          {...buttonProps}
          variant={state === 'friends' ? 'primary' : 'outline'}
          icon="chatbubble-outline"
          label={t('community.friends.message')}
          onPress={() => navigation.navigate('DirectChat', { userId: rider.id })}
        />
      </Row>
    </View>
  );
}

export default function ProfileHeader({ rider, isMe }: { rider: RiderProfile; isMe: boolean }) {
  const { t } = useTranslation();
  return (
    <RiderBand
      rider={rider}
      statistics={[
        {
          value: formatNumber(rider.tripCount),
          label: t('trips.statistics.tripCount', { count: rider.tripCount }),
        },
        { value: formatNumber(rider.distanceKm), label: t('me.kilometers') },
        {
          value: formatNumber(rider.routeCount),
          label: t('community.profile.routeCount', { count: rider.routeCount }),
        },
      ]}
    >
      <Row wraps gap={spacing.xs} style={styles.badges}>
        {rider.friendshipState === 'friends' && (
          <Badge tone="green" icon="checkmark" label={t('community.friends.isFriend')} />
        )}
        {rider.roles.map((role) => (
          <Badge key={role} label={t(`me.roles.${role}`)} />
        ))}
      </Row>
      <Text variant="metadata" color={colors.body}>
        {t('community.profile.since', { date: formatDate(rider.createdAt, 'monthYear') })}
      </Text>
      {!isMe && <ProfileButtons rider={rider} />}
    </RiderBand>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: 'center', marginTop: spacing.md, marginBottom: spacing.xs },
  buttons: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
  button: { flex: 1, alignSelf: 'stretch' },
});
