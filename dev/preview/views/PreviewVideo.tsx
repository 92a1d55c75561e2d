import { View } from 'react-native';

import type { VideoProps } from '../../../src/services/views';
import { colors } from '../../../src/theme';

export default function PreviewVideo({ uri, style }: VideoProps) {
  return (
    <View style={[{ backgroundColor: colors.dark }, style]}>
      <video src={uri} controls style={{ position: 'absolute', width: '100%', height: '100%' }} />
    </View>
  );
}
