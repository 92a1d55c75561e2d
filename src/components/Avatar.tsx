import { colors, radii } from '../theme';
import Icon from './Icon';
import Photo from './Photo';
import Text from './Text';

interface AvatarProps {
  /** Null for a deleted account. */
  user: { displayName: string; avatarUrl: string | null } | null;
  size?: number;
}

export default function Avatar({ user, size = 40 }: AvatarProps) {
  const initial = [...(user?.displayName ?? '')][0];
  const fallback = initial ? (
    <Text
      aria-hidden
      variant="header"
      color={colors.accentText}
      allowFontScaling={false}
      style={{ fontSize: size * 0.42, lineHeight: size * 0.62 }}
    >
      {initial.toUpperCase()}
    </Text>
  ) : (
    <Icon name="person" size={size * 0.5} color={colors.accentText} />
  );
  return (
    <Photo
      url={user?.avatarUrl}
      fallback={fallback}
      style={{ width: size, height: size, borderRadius: radii.round }}
    />
  );
}
