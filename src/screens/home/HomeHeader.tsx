import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../components/Icon';
import Landscape from '../../components/Landscape';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useDirection } from '../../hooks/useDirection';
import { useMe } from '../../hooks/useMe';
import { colors, landscapes, radii, shadows, sizes, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import NotificationBell from '../community/notifications/NotificationBell';
import { getDayPeriod, getFirstName } from './greeting';

const LANDSCAPE_HEIGHT = 150;
// The part of the drawing that is always sky, and may lie behind the greeting.
const SKY_OVERLAP = 54;

export default function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const region = me?.region ?? 'center';
  const now = new Date();
  const greeting = t(`home.greetings.${getDayPeriod(now)}`);
  return (
    <>
      <View style={{ paddingTop: insets.top, backgroundColor: landscapes[region].sky[0] }}>
        <Landscape
          region={region}
          seed="home"
          aspectRatio={width / LANDSCAPE_HEIGHT}
          hasRider
          sunX={direction === 'rtl' ? 0.27 : 0.73}
          style={styles.landscape}
        />
        <Row style={styles.heading}>
          <View style={styles.fill}>
            <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {me ? `${greeting}, ${getFirstName(me.displayName)}` : greeting}
            </Text>
            <Text variant="label">{formatDate(now, 'weekdayDayMonth')}</Text>
          </View>
          <NotificationBell isFloating />
        </Row>
      </View>
      <Touchable onPress={() => navigation.navigate('Search')} style={styles.search}>
        <Icon name="search-outline" size={22} color={colors.accentText} />
        <Text
          color={colors.secondary}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.fill}
        >
          {t('home.search.placeholder')}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  landscape: { position: 'absolute', start: 0, end: 0, bottom: 0, height: LANDSCAPE_HEIGHT },
  heading: {
    marginBottom: LANDSCAPE_HEIGHT - SKY_OVERLAP,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter + spacing.xs,
  },
  fill: { flex: 1 },
  search: {
    height: sizes.input,
    marginTop: -spacing.gutter - spacing.xs,
    marginHorizontal: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
