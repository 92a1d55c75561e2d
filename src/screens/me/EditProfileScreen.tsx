import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetMeQuery } from '../../api/generated/endpoints';
import type { Me } from '../../api/generated/endpoints';
import FormScreen from '../../components/form/FormScreen';
import { useAppForm } from '../../components/form/useAppForm';
import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import { useMe } from '../../hooks/useMe';
import { useRuntime } from '../../hooks/useRuntime';
import { useOperations } from '../../outbox/useOperations';
import ProfileFields, { profileSchema, toMeUpdate } from './ProfileFields';

function ProfileForm({ me }: { me: Me }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const [unsentUpdate] = useOperations('updateMe');
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: {
      displayName: me.displayName,
      region: me.region ?? undefined,
      level: me.level ?? undefined,
      roles: me.roles,
      avatarUrls: me.avatarUrl ? [me.avatarUrl] : [],
      acceptsTerms: true,
    },
    onSubmit: async (values) => {
      await outbox.enqueue(
        {
          endpoint: 'updateMe',
          args: { meUpdate: toMeUpdate(values) },
          entityId: me.id,
          title: t('me.profile.edit'),
          mediaUrls: values.avatarUrls,
        },
        unsentUpdate?.id,
      );
      toast.show(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('me.profile.edit')} form={form}>
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const query = { ...useGetMeQuery(), currentData: useMe() };
  return (
    <QueryScreen query={query} title={t('me.profile.edit')} skeleton="rows">
      {(me) => <ProfileForm me={me} />}
    </QueryScreen>
  );
}
