import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getReturnTimeMs,
  MAX_RETURN_DELAY_MS,
  RETURN_TIME_STEP_MS,
} from '../../companion/returnTime';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useClock } from '../../hooks/useClock';
import { colors, radii } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

const PRESET_HOURS = [1, 2, 4, 8];

interface ReturnTimePickerProps {
  valueMs: number;
  onChange: (valueMs: number) => void;
}

/** Large steppers instead of the system's picker, which is hard to use in gloves. */
export default function ReturnTimePicker({ valueMs, onChange }: ReturnTimePickerProps) {
  const { t } = useTranslation();
  const nowMs = useClock();
  const earlierMs = valueMs - RETURN_TIME_STEP_MS;
  const laterMs = valueMs + RETURN_TIME_STEP_MS;

  return (
    <>
      <Row style={styles.stepper}>
        <IconButton
          isLarge
          icon="remove"
          label={t('companion.alert.earlier')}
          isDisabled={earlierMs <= nowMs}
          onPress={() => onChange(earlierMs)}
        />
        <View accessible aria-live="polite" style={styles.value}>
          <Text variant="title" isCentered>
            {formatDate(valueMs, 'time')}
          </Text>
          <Text variant="metadata" isCentered>
            {joinDetails(t('companion.alert.returnTime'), formatDay(valueMs))}
          </Text>
        </View>
        <IconButton
          isLarge
          icon="add"
          label={t('companion.alert.later')}
          isDisabled={laterMs > nowMs + MAX_RETURN_DELAY_MS}
          onPress={() => onChange(laterMs)}
        />
      </Row>
      <Row wraps>
        {PRESET_HOURS.map((hours) => (
          <View key={hours} style={styles.preset}>
            <Chip
              role="radio"
              label={t('companion.alert.hours', { count: hours })}
              isSelected={valueMs === getReturnTimeMs(hours * 60)}
              onPress={() => onChange(getReturnTimeMs(hours * 60))}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radii.thumbnail, backgroundColor: colors.page },
  value: { flex: 1 },
  preset: { flexGrow: 1 },
});
