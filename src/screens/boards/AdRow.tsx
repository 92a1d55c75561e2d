import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AdSummary } from '../../api/generated/endpoints';
import ListRow from '../../components/ListRow';
import { radii } from '../../theme';
import { joinDetails } from '../../utils/format';
import AdCover from './AdCover';
import { describeAd, formatAdPrice } from './adLabels';

interface AdRowProps {
  ad: AdSummary;
  trailing?: ReactNode;
  hasDivider?: boolean;
  children?: ReactNode;
}

export default function AdRow({ ad, ...rowProps }: AdRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={ad.title}
      subtitle={joinDetails(formatAdPrice(ad.priceIls), describeAd(ad))}
      leading={<AdCover ad={ad} style={styles.photo} />}
      onPress={() => navigation.navigate('AdDetail', { adId: ad.id })}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.thumbnail },
});
