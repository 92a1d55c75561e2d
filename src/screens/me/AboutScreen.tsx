import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useDevice } from '../../hooks/useRuntime';
import { colors, radii, spacing } from '../../theme';
import Terms from './Terms';

const CREDITS = [
  { name: 'trails', icon: 'trail-sign-outline', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'maps', icon: 'map-outline', url: 'https://www.mapbox.com/about/maps' },
  { name: 'boundaries', icon: 'business-outline', url: null },
  { name: 'reserves', icon: 'tree', url: null },
  { name: 'localities', icon: 'location-outline', url: null },
  { name: 'elevation', icon: 'trending-up-outline', url: null },
  { name: 'font', icon: 'text-outline', url: 'https://github.com/OdedEzer/heebo' },
  { name: 'icons', icon: 'horseshoe', url: null },
] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Screen title={t('account.about.title')} background={colors.card}>
      <ScrollContent>
        <View style={styles.brand}>
          <Logo />
          <Text variant="title" color={colors.onDark} role="heading" isCentered>
            {t('common.appName')}
          </Text>
          <Text color={colors.onDark} isCentered>
            {t('auth.tagline')}
          </Text>
          <Text variant="label" color={colors.accent} isCentered>
            {t('account.about.version', { version })}
          </Text>
        </View>
        <Terms />
        <Section title={t('account.about.creditsTitle')}>
          <View>
            {CREDITS.map(({ name, icon, url }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} />}
                title={t(`account.about.credits.${name}.title`)}
                onPress={url ? () => links.openUrl(url) : undefined}
              >
                {/* Not `subtitle`, which would truncate an attribution. */}
                <Text variant="metadata">{t(`account.about.credits.${name}.source`)}</Text>
              </ListRow>
            ))}
          </View>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.section,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
  },
});
