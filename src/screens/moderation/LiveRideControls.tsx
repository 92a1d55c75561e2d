import { useAppSelector } from '../../stores/hooks';
import { useLiveRide, useLiveRideSynchronization } from '../companion/hooks';
import LiveLinkCard from '../companion/LiveLinkCard';
import OverdueAlertCard from '../companion/OverdueAlertCard';

/** A suspended rider can change or turn off what is already on, but turn nothing on. */
export default function LiveRideControls() {
  const { confirmed } = useLiveRide();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  useLiveRideSynchronization();
  return (
    <>
      {confirmed?.returnAt && <OverdueAlertCard isOnline={isOnline} />}
      {confirmed?.shareUrl && <LiveLinkCard isOnline={isOnline} />}
    </>
  );
}
