import type { Tone } from '../theme';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import ListRow from './ListRow';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Null removes the chevron, for an action that opens no screen. */
  trailing?: null;
  onPress: () => void;
}

/** A row of the Me tab or of Settings. */
export default function MenuRow({ icon, tone, ...props }: MenuRowProps) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} {...props} />;
}
