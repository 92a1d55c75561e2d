import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing, tones } from '../../theme';

const SHORTCUTS = [
  { screen: 'Recorder', icon: 'radio-button-on', tone: 'amber' },
  { screen: 'ReportHazard', icon: 'warning', tone: 'red' },
  { screen: 'MyStable', icon: 'horse-head', tone: 'green' },
  { screen: 'Businesses', icon: 'construct', tone: 'blue' },
] as const;

export default function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ screen, icon, tone }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.shortcut}>
          <View style={styles.disc}>
            <Icon name={icon} size={24} color={tones[tone].text} />
          </View>
          <Text variant="label" color={colors.body} isCentered maxFontSizeMultiplier={1.3}>
            {t(`home.shortcuts.${screen}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
