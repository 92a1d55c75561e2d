import { useVideoPlayer, VideoView } from 'expo-video';

import type { VideoProps } from '../../views';

export default function Video({ uri, style }: VideoProps) {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} nativeControls contentFit="contain" style={style} />;
}
