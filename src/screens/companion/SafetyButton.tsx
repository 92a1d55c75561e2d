import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatReturnTimes } from '../../companion/returnTime';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useClock } from '../../hooks/useClock';
import { colors, sizes, spacing, tones } from '../../theme';
import { joinDetails } from '../../utils/format';
import { ALERT_STYLES, getAlertStatus } from './alertStatus';
import { useLiveRide } from './hooks';
import { useSafetySheet } from './useSafetySheet';

const OFF_STYLE = { tone: 'slate', icon: 'shield-outline' } as const;

/** Summarises the link and the alert, and opens their sheet. */
export default function SafetyButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { confirmed } = useLiveRide();
  const openSheet = useSafetySheet();
  const nowMs = useClock();
  const returnAt = confirmed?.returnAt;
  const status = returnAt ? getAlertStatus(confirmed, returnAt, nowMs) : null;
  const summary = joinDetails(
    returnAt && status && t(`companion.alert.${status}.title`, formatReturnTimes(returnAt)),
    confirmed?.shareUrl && t('companion.link.summary'),
  );
  const { tone, icon } = summary ? ALERT_STYLES[status ?? 'armed'] : OFF_STYLE;
  const description = summary || t('companion.hint');
  return (
    <Touchable
      aria-label={`${t('companion.title')}: ${description}`}
      onPress={openSheet}
      style={[styles.button, { backgroundColor: summary ? tones[tone].tint : colors.card }, style]}
    >
      <Icon name={icon} size={22} color={tones[tone].text} />
      <View style={styles.texts}>
        <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
          {t('companion.title')}
        </Text>
        <Text variant="metadata" maxFontSizeMultiplier={1.2} color={tones[tone].text}>
          {description}
        </Text>
      </View>
      <Icon name="chevron-up" size={18} color={tones[tone].text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
