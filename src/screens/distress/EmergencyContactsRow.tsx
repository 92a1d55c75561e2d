import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import { useEmergencyContacts } from './hooks';

export default function EmergencyContactsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useEmergencyContacts().contacts.length;
  return (
    <MenuRow
      icon="call-outline"
      tone="red"
      title={t('distress.contacts.title')}
      subtitle={
        count > 0 ? t('distress.contacts.summary', { count }) : t('distress.contacts.emptyTitle')
      }
      onPress={() => navigation.navigate('EmergencyContacts')}
    />
  );
}
