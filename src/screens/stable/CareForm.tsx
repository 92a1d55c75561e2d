import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { CareRecordDetail, Stable } from '../../api/generated/endpoints';
import { zCareType, zVaccine } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useToast } from '../../components/overlays/ToastHost';
import RefusalNotice from '../../components/RefusalNotice';
import Section from '../../components/Section';
import { useRuntime } from '../../hooks/useRuntime';
import { toIsraelDate } from '../../utils/dates';
import { careSchema, getRecordId, MAX_NOTES_LENGTH, toRecordBody } from './careValues';
import type { CareValues } from './careValues';
import { CARE_ICONS } from './labels';
import NextDueField from './NextDueField';
import { requestReminderPermission } from './reminders';
import { saveCareRecord } from './writes';

interface CareFormProps {
  title: string;
  stable: Stable;
  defaultValues: CareValues;
  /** The record to edit. Without it, the form adds one record for each chosen horse. */
  record?: CareRecordDetail;
  actions?: ReactNode;
}

export default function CareForm({ title, stable, defaultValues, record, actions }: CareFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const toast = useToast();
  const [entryId] = useState(() => createUuid());
  const { horses } = stable;
  const businessIdsByName = new Map(
    stable.professionals.map(({ name, businessId }) => [name, businessId]),
  );
  if (record?.performedBy) businessIdsByName.set(record.performedBy, record.businessId);

  const form = useAppForm({
    schema: careSchema,
    defaultValues,
    onSubmit: async (values) => {
      const body = toRecordBody(values, businessIdsByName.get(values.performedBy ?? '') ?? null);
      for (const horse of horses.filter(({ id }) => values.horseIds.includes(id))) {
        const recordId = record?.id ?? getRecordId(entryId, horse.id);
        await saveCareRecord(runtime.outbox, horse, recordId, body, { isNew: !record });
      }
      if (body.nextDue && (await runtime.device.pushScheduler.getPermission()) === 'undetermined') {
        await requestReminderPermission(runtime);
      }
      toast.show(t('stable.care.saved', { count: values.horseIds.length }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const selectAllAction = {
    label: t('stable.care.allHorses'),
    onPress: () => {
      const horseIds = horses.map(({ id }) => id);
      form.setValue('horseIds', horseIds, { shouldDirty: true, shouldValidate: true });
    },
  };

  return (
    <FormScreen title={title} form={form} actions={actions}>
      {record && <RefusalNotice entityId={record.id} />}
      {!record && horses.length > 1 && (
        <Section title={t('stable.care.horses')} action={selectAllAction}>
          <ChoiceField
            allowsMultiple
            isLabelHidden
            control={control}
            name="horseIds"
            label={t('stable.care.horses')}
            choices={horses.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </Section>
      )}
      <Section title={t('stable.care.type')}>
        <ChoiceField
          isLabelHidden
          control={control}
          name="type"
          label={t('stable.care.type')}
          tileColumnCount={3}
          choices={zCareType.options.map((value) => ({
            value,
            label: t(`stable.careTypes.${value}`),
            icon: CARE_ICONS[value],
          }))}
        />
        {type === 'vaccination' && (
          <ChoiceField
            control={control}
            name="vaccine"
            label={t('stable.care.vaccine')}
            choices={zVaccine.options.map((value) => ({
              value,
              label: t(`stable.vaccines.${value}`),
            }))}
          />
        )}
        <DateField
          control={control}
          name="date"
          label={t('stable.care.date')}
          maximum={toIsraelDate()}
        />
      </Section>
      <NextDueField form={form} />
      <Section title={t('stable.care.details')}>
        {businessIdsByName.size > 0 && (
          <ChoiceField
            isOptional
            control={control}
            name="performedBy"
            label={t('stable.care.performedBy')}
            choices={[...businessIdsByName.keys()].map((name) => ({ value: name, label: name }))}
          />
        )}
        <TextField
          isOptional
          multiline
          control={control}
          name="notes"
          label={t('stable.care.notes')}
          counterLimit={MAX_NOTES_LENGTH}
        />
      </Section>
    </FormScreen>
  );
}
