import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  api,
  useGetAuthorityContactQuery,
  useSetAuthorityAddressMutation,
} from '../../../api/generated/endpoints';
import type { AuthorityContact } from '../../../api/generated/endpoints';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import Notice from '../../../components/Notice';
import { useToast } from '../../../components/overlays/ToastHost';
import QueryScreen from '../../../components/QueryScreen';
import Section from '../../../components/Section';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../stores/hooks';
import { removeFormatCharacters } from '../../../utils/format';
import { getAuthorityName } from '../../hazards/presentation';

const schema = z.object({
  email: z
    .string()
    .transform((text) => removeFormatCharacters(text).trim() || null)
    .pipe(z.email().nullable()),
});

function AddressForm({ authority }: { authority: AuthorityContact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [setAddress] = useSetAuthorityAddressMutation();

  const form = useAppForm({
    schema,
    defaultValues: { email: authority.email ?? '' },
    onSubmit: async (authorityAddressUpdate) => {
      await setAddress({ code: authority.id, authorityAddressUpdate }).unwrap();
      dispatch(api.util.invalidateTags(['authorities', 'hazards']));
      toast.show(t('common.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('editor.authorities.title')}>
      <Section title={getAuthorityName(authority)}>
        <TextField
          control={form.control}
          name="email"
          label={t('editor.authorities.address')}
          hint={t('editor.authorities.addressHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          isLtr
        />
      </Section>
      <Notice
        icon="mail-outline"
        title={t('editor.authorities.noticeTitle')}
        message={t('editor.authorities.noticeMessage')}
      />
    </FormScreen>
  );
}

export default function AuthorityAddressScreen({ route }: RootScreenProps<'AuthorityAddress'>) {
  const { t } = useTranslation();
  const query = useGetAuthorityContactQuery(route.params);
  return (
    <QueryScreen query={query} title={t('editor.authorities.title')}>
      {/* The key replaces a cached address in the form with the server's. */}
      {(authority) => <AddressForm key={authority.email} authority={authority} />}
    </QueryScreen>
  );
}
