import DistressButton from './DistressButton';

export default function DistressLayer() {
  return <DistressButton />;
}
