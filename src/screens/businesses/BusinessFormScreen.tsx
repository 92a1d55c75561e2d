import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { BusinessDetail } from '../../api/generated/endpoints';
import { zBusinessUpdate } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import LocationField, { locationSchema } from '../../components/form/LocationField';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import Section from '../../components/Section';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { enqueueSave } from '../../outbox/enqueueSave';
import { spellPhone } from '../../utils/phones';
import { getBusinessTypeChoices } from './businessLabels';
import { businessPhoneSchema } from './businessPhones';
import { useBusiness } from './useBusinesses';

const schema = zBusinessUpdate.omit({ lat: true, lng: true }).extend({
  phone: businessPhoneSchema,
  location: locationSchema,
});
const DESCRIPTION_LIMIT = zBusinessUpdate.shape.description.unwrap().unwrap().maxLength;

function BusinessForm({ business }: { business?: BusinessDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();

  const form = useAppForm({
    schema,
    defaultValues: {
      name: business?.name ?? '',
      type: business?.type,
      phone: spellPhone(business?.phone ?? ''),
      location: business ? { lat: business.lat, lng: business.lng } : null,
      serviceArea: business?.serviceArea ?? '',
      description: business?.description ?? '',
    },
    onSubmit: async ({ location, ...fields }) => {
      const id = business?.id ?? createUuid();
      const businessUpdate = { ...fields, ...location };
      const request = { entityId: id, title: t('businesses.operations.save', fields) };
      await enqueueSave(outbox, {
        isNew: !business,
        creation: {
          ...request,
          endpoint: 'createBusiness',
          args: { businessCreate: { id, ...businessUpdate } },
        },
        update: {
          ...request,
          endpoint: 'updateBusiness',
          args: { businessId: id, businessUpdate },
        },
      });
      toast.show(t('common.saved'));
      if (business) navigation.goBack();
      else navigation.dispatch(StackActions.replace('BusinessDetail', { businessId: id }));
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(business ? 'businesses.form.editTitle' : 'businesses.add')}
      submitLabel={business ? undefined : t('businesses.form.publish')}
    >
      {business && <RefusalNotice entityId={business.id} />}
      {business?.verified && (
        <Notice icon="shield-checkmark-outline" title={t('businesses.form.verifiedNotice')} />
      )}
      <Section title={t('businesses.form.business')}>
        <TextField control={control} name="name" label={t('businesses.form.name')} />
        <ChoiceField
          control={control}
          name="type"
          label={t('businesses.form.type')}
          choices={getBusinessTypeChoices()}
          tileColumnCount={4}
        />
        <TextField
          isLtr
          control={control}
          name="phone"
          label={t('businesses.form.phone')}
          hint={t('businesses.form.phoneHint')}
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <TextField
          isOptional
          multiline
          control={control}
          name="description"
          label={t('businesses.form.description')}
          counterLimit={DESCRIPTION_LIMIT}
        />
      </Section>
      <Section title={t('businesses.form.where')}>
        <LocationField
          control={control}
          name="location"
          label={t('businesses.form.location')}
          hint={t('businesses.form.locationHint')}
        />
        <TextField
          isOptional
          control={control}
          name="serviceArea"
          label={t('businesses.form.serviceArea')}
          placeholder={t('businesses.form.serviceAreaPlaceholder')}
        />
      </Section>
    </FormScreen>
  );
}

export default function BusinessFormScreen({ route: { params } }: RootScreenProps<'BusinessForm'>) {
  const { t } = useTranslation();
  const query = useBusiness(params?.businessId);
  if (!params) return <BusinessForm />;
  return (
    <QueryScreen query={query} title={t('businesses.form.editTitle')} skeleton="rows">
      {(business) => <BusinessForm business={business} />}
    </QueryScreen>
  );
}
