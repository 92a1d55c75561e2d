import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationItem } from '../../../api/generated/endpoints';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useDirection } from '../../../hooks/useDirection';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { colors, radii, spacing, tones } from '../../../theme';
import { formatAge } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { useDiscoverAction } from '../useDiscoverAction';
import { describeNotification, NOTIFICATION_KINDS } from './notificationKinds';
import { useNewNotificationIds } from './useNewNotificationIds';

const AVATAR_SIZE = 48;

function NotificationRow({
  notification,
  isNew,
}: {
  notification: NotificationItem;
  isNew: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writingDirection = useDirection();
  const { kind, actor, targetId, createdAt } = notification;
  const { icon, tone, getDestination } = NOTIFICATION_KINDS[kind];
  const handlePress = () => {
    const { name, params } = getDestination(targetId);
    navigation.dispatch(CommonActions.navigate(name, params));
  };
  return (
    <Touchable onPress={handlePress} style={[styles.row, isNew && styles.newRow]}>
      {actor ? (
        <View>
          <Avatar user={actor} size={AVATAR_SIZE} />
          <View style={[styles.kindMark, { backgroundColor: tones[tone].text }]}>
            <Icon name={icon} size={12} color={colors.onDark} />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={AVATAR_SIZE} />
      )}
      <View style={styles.texts}>
        {/* The sentence is in the app's language, even when its names outweigh its words. */}
        <Text variant={isNew ? 'cardTitle' : 'body'} style={{ writingDirection }}>
          {describeNotification(notification)}
        </Text>
        <Text variant="metadata" color={isNew ? colors.accentText : undefined}>
          {joinDetails(isNew && t('community.notifications.unread'), formatAge(createdAt))}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </Touchable>
  );
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const notifications = usePagedQuery('listNotifications', {});
  const newIds = useNewNotificationIds(notifications.items);
  const action = useDiscoverAction('groups');
  // A newer server can send a kind that this version of the app does not know.
  const items = notifications.items?.filter(({ kind }) => kind in NOTIFICATION_KINDS);
  return (
    <Screen title={t('community.notifications.title')}>
      <List
        source={{ ...notifications, items }}
        gap={spacing.sm}
        renderItem={(item) => (
          <NotificationRow notification={item} isNew={newIds.includes(item.id)} />
        )}
        empty={{
          icon: 'notifications',
          title: t('community.notifications.empty'),
          message: t('community.notifications.emptyMessage'),
          action,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  newRow: { borderColor: colors.accentTintStrong, backgroundColor: colors.accentTint },
  texts: { flex: 1 },
  kindMark: {
    position: 'absolute',
    bottom: -spacing.xs,
    end: -spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
