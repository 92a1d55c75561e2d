import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import type { PermissionState } from '../../services/common';
import { requestReminderPermission } from './reminders';

/** Shown beside due dates while their reminders cannot be delivered. */
export default function ReminderNotice() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { links, pushScheduler, system } = runtime.device;
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    const readPermission = () => void pushScheduler.getPermission().then(setPermission);
    readPermission();
    return system.subscribeToForeground(readPermission);
  }, [isFocused, pushScheduler, system]);

  const handleAllow = async () => {
    await requestReminderPermission(runtime);
    setPermission(await pushScheduler.getPermission());
  };

  if (!permission || permission === 'granted') return null;
  return permission === 'undetermined' ? (
    <Notice
      icon="notifications-outline"
      title={t('stable.reminders.offerTitle')}
      message={t('stable.reminders.offerMessage')}
      action={{ label: t('stable.reminders.allow'), onPress: handleAllow }}
    />
  ) : (
    <Notice
      icon="notifications-off-outline"
      title={t('stable.reminders.deniedTitle')}
      message={t('stable.reminders.deniedMessage')}
      action={{ label: t('common.actions.openSettings'), onPress: () => links.openSettings() }}
    />
  );
}
