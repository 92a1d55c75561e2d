import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { MAX_CONTACT_COUNT } from '../../config/emergency';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import { useAppDispatch, useAppSelector } from '../../stores/hooks';
import { emergencyNumberChanged } from '../../stores/preferences';
import { spacing } from '../../theme';
import { formatPhone } from '../../utils/phones';
import { useEmergencyContacts } from './hooks';
import LocationPermissionCard from './LocationPermissionCard';
import NumberPicker from './NumberPicker';

function ContactList({ onOpenForm }: { onOpenForm: (contactId?: string) => void }) {
  const { t } = useTranslation();
  const { emergencyContacts } = useRuntime();
  const { contacts, isKnown, error } = useEmergencyContacts();
  const operations = useOperations('saveEmergencyContact');

  if (contacts.length === 0) {
    if (!isKnown && !error) return <Skeleton shape="rows" count={2} />;
    if (!isKnown) return <ErrorState error={error} onRetry={emergencyContacts.synchronize} />;
    return (
      <EmptyState
        icon="people-outline"
        title={t('distress.contacts.emptyTitle')}
        message={t('distress.contacts.purpose')}
        action={{ label: t('distress.contacts.add'), icon: 'add', onPress: () => onOpenForm() }}
      />
    );
  }
  return (
    <Section title={t('distress.contacts.recipients')}>
      <Card style={styles.contacts}>
        {contacts.map(({ id, name, phone, email }, index) => {
          const operation = operations.find(({ entityId }) => entityId === id);
          return (
            <ListRow
              key={id}
              leading={<IconTile icon="person-outline" tone="amber" />}
              title={name}
              subtitle={formatPhone(phone)}
              hasDivider={index < contacts.length - 1}
              onPress={() => onOpenForm(id)}
            >
              {!!email && (
                <Text variant="metadata" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {email}
                </Text>
              )}
              {operation && <PendingBadge operation={operation} />}
            </ListRow>
          );
        })}
      </Card>
      <Text variant="metadata">
        {contacts.length >= MAX_CONTACT_COUNT
          ? t('distress.errors.too_many_emergency_contacts')
          : t('distress.contacts.purpose')}
      </Text>
    </Section>
  );
}

export default function EmergencyContactsScreen({
  navigation,
}: RootScreenProps<'EmergencyContacts'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { emergencyContacts } = useRuntime();
  const isFull = useEmergencyContacts().contacts.length >= MAX_CONTACT_COUNT;
  const emergencyNumber = useAppSelector(({ preferences }) => preferences.emergencyNumber);
  useEffect(() => void emergencyContacts.synchronize(), [emergencyContacts]);

  const handleOpenForm = (contactId?: string) =>
    navigation.navigate('EmergencyContactForm', { contactId });

  return (
    <Screen
      title={t('distress.contacts.title')}
      actions={
        <IconButton
          icon="add"
          label={t('distress.contacts.add')}
          isDisabled={isFull}
          onPress={handleOpenForm}
        />
      }
    >
      <ScrollContent onRefresh={emergencyContacts.synchronize}>
        <LocationPermissionCard />
        <ContactList onOpenForm={handleOpenForm} />
        <Section title={t('distress.numberLabel')}>
          <NumberPicker
            palette="onPage"
            value={emergencyNumber}
            onChange={(number) => dispatch(emergencyNumberChanged(number))}
          />
          <Text variant="metadata">{t('distress.contacts.numberHint')}</Text>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contacts: { paddingVertical: spacing.xs },
});
