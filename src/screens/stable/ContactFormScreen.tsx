import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { HorseDetail, ProfessionalDetail } from '../../api/generated/endpoints';
import { zProfessionalUpdate } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { spellPhone } from '../../utils/phones';
import { getBusinessTypeChoices } from '../businesses/businessLabels';
import { businessPhoneSchema } from '../businesses/businessPhones';
import { useHorse } from './useStable';
import { saveProfessional } from './writes';

const contactSchema = zProfessionalUpdate.extend({ phone: businessPhoneSchema });

function ContactForm({ horse, contact }: { horse: HorseDetail; contact?: ProfessionalDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const [id] = useState(() => contact?.id ?? createUuid());
  const form = useAppForm({
    schema: contactSchema,
    defaultValues: {
      name: contact?.name ?? '',
      phone: spellPhone(contact?.phone ?? ''),
      role: contact?.role ?? 'farrier',
    },
    onSubmit: async (values) => {
      await saveProfessional(outbox, horse, { ...values, id }, { isNew: !contact });
      toast.show(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const tileColumnCount = useIsNarrowLayout() ? 3 : 4;
  return (
    <FormScreen title={t('stable.professionals.privateContact')} form={form}>
      <RefusalNotice entityId={id} />
      <TextField control={control} name="name" label={t('stable.professionals.name')} />
      <TextField
        control={control}
        name="phone"
        label={t('stable.professionals.phone')}
        inputMode="tel"
        isLtr
      />
      <ChoiceField
        control={control}
        name="role"
        label={t('stable.professionals.role')}
        choices={getBusinessTypeChoices()}
        tileColumnCount={tileColumnCount}
      />
      <Notice
        tone="slate"
        icon="lock-closed-outline"
        title={t('stable.professionals.privateHint')}
      />
    </FormScreen>
  );
}

export default function ContactFormScreen({ route }: RootScreenProps<'ProfessionalContactForm'>) {
  const { t } = useTranslation();
  const { horseId, professionalId } = route.params;
  const query = useHorse(horseId);
  return (
    <QueryScreen query={query} title={t('stable.professionals.privateContact')} skeleton="rows">
      {({ stable, horse }) => (
        <ContactForm
          horse={horse}
          contact={stable.professionals.find(({ id }) => id === professionalId)}
        />
      )}
    </QueryScreen>
  );
}
