import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatReturnTimes, getAlertTimeMs } from '../../companion/returnTime';
import Notice from '../../components/Notice';
import { useClock } from '../../hooks/useClock';
import { useOperations } from '../../outbox/useOperations';
import { useAppSelector } from '../../stores/hooks';
import { useLiveRide } from './hooks';

/** With a signal the end arrives sooner than this, and the warning would only flash. */
const WARNING_DELAY_MS = 3000;

interface UnsentEndNoticeProps {
  style?: StyleProp<ViewStyle>;
}

function Warning({ queuedAt, style }: UnsentEndNoticeProps & { queuedAt: string }) {
  const { t } = useTranslation();
  const returnAt = useLiveRide().unsentEndReturnAt;
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const nowMs = useClock();
  if (isOnline && nowMs - Date.parse(queuedAt) < WARNING_DELAY_MS) return null;
  const getMessage = () => {
    if (!returnAt) return t('companion.unsentEnd.link');
    if (nowMs >= getAlertTimeMs(returnAt)) return t('companion.unsentEnd.raised');
    return t('companion.reminders.unsentEnd.body', formatReturnTimes(returnAt));
  };
  return (
    <View style={style}>
      <Notice
        tone={returnAt ? 'red' : 'amber'}
        icon="cloud-offline-outline"
        title={t('companion.reminders.unsentEnd.title')}
        message={getMessage()}
      />
    </View>
  );
}

/** Warns while a finished ride has not reached the server. */
export default function UnsentEndNotice({ style }: UnsentEndNoticeProps) {
  const [operation] = useOperations('endLiveRide');
  return operation ? <Warning queuedAt={operation.createdAt} style={style} /> : null;
}
