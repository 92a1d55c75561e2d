import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetSignInMethodsQuery } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import Landscape from '../../components/Landscape';
import Logo, { LOGO_SIZE } from '../../components/Logo';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { LANGUAGE_NAMES } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../stores/hooks';
import { languageChanged } from '../../stores/preferences';
import { colors, spacing } from '../../theme';

export default function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasExpired = useAppSelector(({ session }) => session.accountId !== null);
  const otherLanguage = useAppSelector(({ preferences }) =>
    preferences.language === 'he' ? 'en' : 'he',
  );
  const offersPhone = useGetSignInMethodsQuery().data?.phone !== false;

  return (
    <Screen distressTop={insets.top + spacing.gutter}>
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <Landscape
          region="south"
          seed="welcome"
          aspectRatio={0.95}
          hasRider
          style={styles.landscape}
        />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>
          <View style={styles.logo}>
            <Logo />
          </View>
          <View>
            <Text variant="display" role="heading" maxFontSizeMultiplier={1.2}>
              {t('common.appName')}
            </Text>
            <Text variant="title" color={colors.accentText} maxFontSizeMultiplier={1.2}>
              {t('auth.tagline')}
            </Text>
          </View>
          {hasExpired ? <Notice title={t('auth.expired')} /> : <Text>{t('auth.pitch')}</Text>}
          {offersPhone && (
            <Button
              icon="call-outline"
              label={t('auth.phone.action')}
              onPress={() => navigation.navigate('SignIn', { method: 'phone' })}
            />
          )}
          <Button
            variant={offersPhone ? 'outline' : 'primary'}
            icon="mail-outline"
            label={t('auth.email.action')}
            onPress={() => navigation.navigate('SignIn', { method: 'email' })}
          />
          <Button
            isCompact
            variant="link"
            icon="language-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => dispatch(languageChanged(otherLanguage))}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  landscape: { flexGrow: 1, minHeight: 200 },
  content: { gap: spacing.md, paddingHorizontal: spacing.section },
  logo: { marginTop: -LOGO_SIZE / 2, marginBottom: -spacing.xs, alignSelf: 'flex-start' },
});
