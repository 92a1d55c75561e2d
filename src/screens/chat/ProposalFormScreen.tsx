import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import Section from '../../components/Section';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import { toIsraelDate } from '../../utils/dates';
import { buildSendRequest, MAX_TEXT_LENGTH } from './chatOperations';
import { buildProposalMessage, getProposalFormValues, proposalFormSchema } from './proposalForm';
import RouteField from './RouteField';

export default function ProposalFormScreen({ route, navigation }: RootScreenProps<'ProposalForm'>) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const { conversationId, operationId } = route.params;
  const refused = useOperations('sendMessage').find(({ id }) => id === operationId);
  const [messageId] = useState(() => refused?.entityId ?? createUuid());

  const form = useAppForm({
    schema: proposalFormSchema,
    defaultValues: getProposalFormValues(refused?.args.messageCreate),
    onSubmit: async (values) => {
      const message = buildProposalMessage(messageId, values);
      await outbox.enqueue(buildSendRequest(conversationId, message), operationId);
      toast.show(t('chat.form.queued'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t('chat.proposal.title')} submitLabel={t('chat.form.submit')}>
      {refused?.error && (
        <Notice tone="red" title={t('common.notSent')} message={getErrorMessage(refused.error)} />
      )}
      <Section title={t('chat.form.whenAndWhere')}>
        <DateField
          control={control}
          name="date"
          label={t('chat.form.date')}
          minimum={toIsraelDate()}
        />
        <DateField control={control} name="time" mode="time" label={t('chat.form.time')} />
        <TextField
          control={control}
          name="meetingPoint"
          label={t('chat.form.meetingPoint')}
          placeholder={t('chat.form.meetingPointExample')}
        />
      </Section>
      <Section title={t('chat.form.details')}>
        <RouteField
          routeId={form.watch('routeId')}
          onChange={(routeId) => form.setValue('routeId', routeId, { shouldDirty: true })}
        />
        <TextField
          control={control}
          name="text"
          multiline
          counterLimit={MAX_TEXT_LENGTH}
          isOptional
          label={t('chat.form.note')}
          placeholder={t('chat.form.noteExample')}
        />
      </Section>
    </FormScreen>
  );
}
