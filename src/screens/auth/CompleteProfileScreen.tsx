import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateMeMutation } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormScreen from '../../components/form/FormScreen';
import SwitchField from '../../components/form/SwitchField';
import { useAppForm } from '../../components/form/useAppForm';
import IconButton from '../../components/IconButton';
import { useOverlay } from '../../components/overlays/OverlayHost';
import Sheet from '../../components/overlays/Sheet';
import { useRuntime } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import { uploadLocalMedia } from '../../media/localMedia';
import { signOut } from '../../stores/signOut';
import ProfileFields, { profileSchema, toMeUpdate } from '../me/ProfileFields';
import Terms from '../me/Terms';

const schema = profileSchema.extend({
  acceptsTerms: z.boolean().refine(Boolean, { error: () => i18n.t('auth.profile.termsRequired') }),
});

export default function CompleteProfileScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showOverlay = useOverlay();
  const [updateMe] = useUpdateMeMutation();
  const form = useAppForm({
    schema,
    draftKey: 'firstProfile',
    defaultValues: { displayName: '', roles: ['rider'], avatarUrls: [], acceptsTerms: false },
    onSubmit: async (values) => {
      const avatarUrls = await Promise.all(
        values.avatarUrls.map((url) => uploadLocalMedia(runtime, url)),
      );
      await updateMe({ meUpdate: toMeUpdate({ ...values, avatarUrls }) }).unwrap();
    },
  });

  const handleReadTerms = () =>
    showOverlay((close) => (
      <Sheet title={t('me.terms.title')} onDismiss={close}>
        <Terms />
      </Sheet>
    ));

  return (
    <FormScreen
      title={t('auth.profile.title')}
      hasBackButton={false}
      actions={
        <IconButton
          icon="log-out-outline"
          label={t('me.signOut.action')}
          onPress={() => runtime.store.dispatch(signOut())}
        />
      }
      form={form}
      submitLabel={t('auth.profile.submit')}
    >
      <ProfileFields control={form.control} />
      <Card>
        <SwitchField control={form.control} name="acceptsTerms" label={t('auth.profile.terms')} />
        <Button
          isCompact
          variant="link"
          label={t('auth.profile.readTerms')}
          onPress={handleReadTerms}
        />
      </Card>
    </FormScreen>
  );
}
