import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isGone } from '../../api/errors';
import { useGetAdQuery } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { formatAdPrice } from '../boards/adLabels';

/** The ad that a direct message is about. It keeps its size while the ad loads. */
export default function AdCard({ adId }: { adId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData, error } = useGetAdQuery({ adId });
  const ad = isGone(error) ? undefined : currentData;
  const details = ad
    ? joinDetails(formatAdPrice(ad.priceIls), ad.status !== 'active' && t('chat.ad.inactive'))
    : isGone(error) && t('common.goneTitle');

  return (
    <Card onPress={() => navigation.navigate('AdDetail', { adId })} style={styles.card}>
      <Row gap={spacing.md}>
        <Photo url={ad?.photoUrls[0]} region={ad?.region} seed={adId} style={styles.photo} />
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={1}>
            {ad?.title ?? t('chat.ad.title')}
          </Text>
          {!!details && <Text variant="metadata">{details}</Text>}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', padding: spacing.sm },
  photo: { width: 48, height: 48, borderRadius: radii.thumbnail },
  texts: { flex: 1 },
});
