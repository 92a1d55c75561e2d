import { useTranslation } from 'react-i18next';

import type { LiveRideState } from '../../api/generated/endpoints';
import { formatReturnTimes } from '../../companion/returnTime';
import Notice from '../../components/Notice';
import { useClock } from '../../hooks/useClock';
import { ALERT_STYLES, getAlertStatus } from './alertStatus';

interface AlertStatusNoticeProps {
  ride: LiveRideState;
  returnAt: string;
}

export default function AlertStatusNotice({ ride, returnAt }: AlertStatusNoticeProps) {
  const { t } = useTranslation();
  const status = getAlertStatus(ride, returnAt, useClock());
  const times = formatReturnTimes(returnAt);
  const contacts = t('companion.alert.contacts', { count: ride.reachableContactCount });
  return (
    <Notice
      {...ALERT_STYLES[status]}
      title={t(`companion.alert.${status}.title`, times)}
      message={t(`companion.alert.${status}.message`, { ...times, contacts })}
    />
  );
}
