import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { AdSummary } from '../../api/generated/endpoints';
import IconTile from '../../components/IconTile';
import Landscape from '../../components/Landscape';
import Photo from '../../components/Photo';
import { BOARD_ICONS } from './adLabels';

export default function AdCover({ ad, style }: { ad: AdSummary; style: StyleProp<ViewStyle> }) {
  const fallback = (
    <>
      <Landscape region={ad.region} seed={ad.id} style={StyleSheet.absoluteFill} />
      <IconTile icon={BOARD_ICONS[ad.board]} tone="amber" />
    </>
  );
  return <Photo url={ad.coverUrl} fallback={fallback} style={style} />;
}
