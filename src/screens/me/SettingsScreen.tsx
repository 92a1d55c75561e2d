import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Choices from '../../components/form/Choices';
import Field from '../../components/form/Field';
import MenuRow from '../../components/MenuRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useMe } from '../../hooks/useMe';
import { useDevice } from '../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../stores/hooks';
import { languageChanged } from '../../stores/preferences';
import { colors } from '../../theme';
import { formatPhone } from '../../utils/phones';
import DataRightsSection from './DataRightsSection';

const LANGUAGE_CHOICES = (['he', 'en'] as const).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export default function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links } = useDevice();
  const me = useMe();
  const language = useAppSelector(({ preferences }) => preferences.language);
  return (
    <Screen title={t('me.settings.title')} background={colors.card}>
      <ScrollContent>
        <Section title={t('me.settings.language')}>
          <Field
            label={t('me.settings.language')}
            isLabelHidden
            hint={t('me.settings.languageHint')}
          >
            <Choices
              label={t('me.settings.language')}
              choices={LANGUAGE_CHOICES}
              selectedValues={[language]}
              onPress={(value) => dispatch(languageChanged(value))}
            />
          </Field>
        </Section>
        <Section title={t('me.settings.safety')}>
          <View>
            <MenuRow
              icon="call-outline"
              tone="red"
              title={t('me.settings.emergency')}
              onPress={() => navigation.navigate('EmergencyContacts')}
            />
            <MenuRow
              icon="shield-checkmark-outline"
              tone="green"
              title={t('me.settings.permissions')}
              subtitle={t('me.settings.permissionsHint')}
              onPress={() => links.openSettings()}
            />
          </View>
        </Section>
        <Section title={t('me.settings.account')}>
          <View>
            <MenuRow
              icon="person-outline"
              tone="amber"
              title={t('me.profile.edit')}
              subtitle={me?.phone ? formatPhone(me.phone) : (me?.email ?? undefined)}
              onPress={() => navigation.navigate('EditProfile')}
            />
            <MenuRow
              icon="ban-outline"
              title={t('community.blocks.title')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
            <MenuRow
              icon="information-circle-outline"
              title={t('account.about.title')}
              subtitle={t('account.about.hint')}
              onPress={() => navigation.navigate('About')}
            />
          </View>
        </Section>
        <DataRightsSection />
      </ScrollContent>
    </Screen>
  );
}
