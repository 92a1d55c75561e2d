import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import Button from '../../components/Button';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useToast } from '../../components/overlays/ToastHost';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import RefusalNotice from '../../components/RefusalNotice';
import type { Contact } from '../../distress/ContactBook';
import { useDeferredClose } from '../../hooks/useDeferredClose';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { spellPhone } from '../../utils/phones';
import { createContactSchema } from './contactSchema';
import { useEmergencyContacts } from './hooks';

export default function EmergencyContactFormScreen({
  route,
  navigation,
}: RootScreenProps<'EmergencyContactForm'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirmDeletion = useConfirmedDeletion();
  const { emergencyContacts } = useRuntime();
  const { contacts } = useEmergencyContacts();
  const [id] = useState(() => route.params.contactId ?? createUuid());
  const [editedContact] = useState(() => contacts.find((contact) => contact.id === id));
  const { isClosing, closeScreen } = useDeferredClose();
  const otherPhones = contacts.filter((other) => other.id !== id).map(({ phone }) => phone);

  const form = useAppForm({
    schema: createContactSchema(otherPhones),
    defaultValues: {
      name: editedContact?.name ?? '',
      phone: spellPhone(editedContact?.phone ?? ''),
      email: editedContact?.email ?? '',
    },
    onSubmit: async (values) => {
      await emergencyContacts.saveContact({ id, ...values });
      toast.show(t('common.saved'));
      navigation.goBack();
    },
  });

  const handleDelete = (contact: Contact) =>
    confirmDeletion({
      title: t('distress.form.deleteTitle', { name: contact.name }),
      message: t('distress.form.deleteMessage'),
      onDelete: async () => {
        await emergencyContacts.deleteContact(contact);
        closeScreen();
      },
    });

  return (
    <FormScreen
      title={t(editedContact ? 'distress.form.editTitle' : 'distress.form.addTitle')}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isClosing }}
    >
      <RefusalNotice entityId={id} />
      <TextField
        control={form.control}
        name="name"
        label={t('distress.form.name')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('distress.form.phone')}
        hint={t('distress.form.phoneHint')}
        inputMode="tel"
      />
      <TextField
        control={form.control}
        name="email"
        label={t('distress.form.email')}
        hint={t('distress.form.emailHint')}
        isOptional
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {editedContact && (
        <Button
          label={t('distress.form.delete')}
          icon="trash-outline"
          variant="dangerLink"
          onPress={() => handleDelete(editedContact)}
        />
      )}
    </FormScreen>
  );
}
