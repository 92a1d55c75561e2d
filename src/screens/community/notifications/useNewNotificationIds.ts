import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useMarkNotificationsReadMutation } from '../../../api/generated/endpoints';
import type { NotificationItem } from '../../../api/generated/endpoints';

/** Marks the shown notifications as read, and returns the ids that were unread during this visit. */
export function useNewNotificationIds(notifications: readonly NotificationItem[] = []): string[] {
  const [markRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unread = notifications.filter(({ readAt }) => readAt === null);
  const addedIds = unread.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const until = unread[0]?.createdAt;
  useEffect(() => {
    // After a failure they stay unread, and the next visit marks them.
    if (until && isFocused) void markRead({ notificationsRead: { until } });
  }, [isFocused, markRead, until]);

  return newIds;
}
