import { useNavigation } from '@react-navigation/native';
import type { DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useAppForm } from '../form/useAppForm';
import { useToast } from '../overlays/ToastHost';

export type PublicationValues = { isPublished: boolean };

interface PublicationFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  draftKey: string;
  onSave: (values: Output) => Promise<void>;
}

/** The form of an article or an event, which confirms and leaves once the server has saved it. */
export function usePublicationForm<
  Input extends PublicationValues,
  Output extends PublicationValues,
>({ onSave, ...options }: PublicationFormOptions<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  return useAppForm<Input, Output>({
    ...options,
    onSubmit: async (values) => {
      await onSave(values);
      toast.show(t(values.isPublished ? 'publishing.published' : 'publishing.draftSaved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
