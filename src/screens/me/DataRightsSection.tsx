import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MenuRow from '../../components/MenuRow';
import Section from '../../components/Section';
import ExportRow from './ExportRow';

export default function DataRightsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('account.dataTitle')}>
      <View>
        <ExportRow />
        <MenuRow
          icon="trash-outline"
          tone="red"
          title={t('account.deletion.title')}
          subtitle={t('account.deletion.hint')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Section>
  );
}
