import { useTranslation } from 'react-i18next';

import { useClaimBusinessMutation } from '../../api/generated/endpoints';
import { zBusinessClaimInput } from '../../api/generated/schemas/zod.gen';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import Text from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import BusinessCard from './BusinessCard';
import { useBusiness } from './useBusinesses';

const NOTE_LIMIT = zBusinessClaimInput.shape.note.unwrap().unwrap().maxLength;

export default function ClaimBusinessScreen({
  route,
  navigation,
}: RootScreenProps<'ClaimBusiness'>) {
  const { businessId } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const query = useBusiness(businessId);
  const [claimBusiness] = useClaimBusinessMutation();
  const kind = query.currentData?.isMine ? 'verification' : 'ownership';
  const title = t(`businesses.claim.${kind}.action`);

  const form = useAppForm({
    schema: zBusinessClaimInput,
    defaultValues: { note: '' },
    onSubmit: async (businessClaimInput) => {
      await claimBusiness({ businessId, businessClaimInput }).unwrap();
      toast.show(t('businesses.claim.sent'));
      navigation.goBack();
    },
  });

  return (
    <QueryScreen query={query} title={title} skeleton="rows">
      {(business) => (
        <FormScreen form={form} title={title} submitLabel={t('businesses.claim.submit')}>
          <BusinessCard business={business} />
          <Text>{t(`businesses.claim.${kind}.message`)}</Text>
          <TextField
            isOptional
            multiline
            control={form.control}
            name="note"
            label={t('businesses.claim.note')}
            hint={t('businesses.claim.noteHint')}
            counterLimit={NOTE_LIMIT}
          />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
