import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetStableQuery } from '../../api/generated/endpoints';
import { useRuntime } from '../../hooks/useRuntime';
import { reconcileReminders } from './reminders';
import { useDueCare } from './useStable';

/** Keeps the whole stable on the phone, and its reminders current, while a user is signed in. */
export function useStableSync(): void {
  const runtime = useRuntime();
  const { language } = useTranslation().i18n;
  const { fulfilledTimeStamp } = useGetStableQuery();
  const dueItems = useDueCare();

  useEffect(() => {
    void reconcileReminders(runtime);
  }, [dueItems, fulfilledTimeStamp, language, runtime]);

  useEffect(
    () =>
      runtime.device.system.subscribeToForeground((isForeground) => {
        if (isForeground) void reconcileReminders(runtime);
      }),
    [runtime],
  );
}
