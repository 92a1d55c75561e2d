import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestCodeMutation } from '../../api/generated/endpoints';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { phoneSchema } from '../../components/form/validation';
import type { RootScreenProps } from '../../navigation/types';
import StepHeading from './StepHeading';
import { useStepScreenProps } from './useStepScreenProps';

const METHODS = {
  phone: {
    icon: 'call-outline',
    schema: z.object({ destination: phoneSchema }),
    input: { inputMode: 'tel', autoComplete: 'tel', placeholder: '050-000-0000' },
  },
  email: {
    icon: 'mail-outline',
    schema: z.object({ destination: z.email() }),
    input: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
  },
} as const;

export default function SignInScreen({ route, navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const screenProps = useStepScreenProps();
  const { method } = route.params;
  const { icon, schema, input } = METHODS[method];
  const [requestCode] = useRequestCodeMutation();
  const form = useAppForm<{ destination: string }, { destination: string }>({
    schema,
    defaultValues: { destination: '' },
    onSubmit: async (values) => {
      const sent = await requestCode({ codeRequest: { [method]: values.destination } }).unwrap();
      if (!navigation.isFocused()) return;
      navigation.navigate('Code', { method, destination: sent.destination });
    },
  });

  return (
    <FormScreen
      {...screenProps}
      // The only field shows its own error, and is not worth a question on leaving.
      form={{
        ...form,
        hasUnsavedChanges: false,
        errorMessage: form.formState.errors.root?.message,
      }}
      submitLabel={t('auth.sendCode')}
    >
      <StepHeading
        icon={icon}
        title={t(`auth.${method}.heading`)}
        message={t(`auth.${method}.message`)}
      />
      <TextField
        control={form.control}
        name="destination"
        label={t(`auth.${method}.label`)}
        {...input}
        isLtr
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
