import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { HorseDetail } from '../../api/generated/endpoints';
import { zHorseSex, zHorseUpdate } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import MediaField from '../../components/form/MediaField';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import RefusalNotice from '../../components/RefusalNotice';
import { useRuntime } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { getCurrentYear } from './labels';
import { useHorse } from './useStable';
import { saveHorse } from './writes';

const { name, sex, breed, color, birthYear } = zHorseUpdate.shape;
const optionalText = z.string().transform((text): string | null | undefined => text || null);

const horseSchema = z.object({
  name,
  sex,
  breed: optionalText.pipe(breed),
  color: optionalText.pipe(color),
  birthYear: optionalText
    .transform((text) => (text ? Number(text) : null))
    .refine((year) => birthYear.safeParse(year).success && (year ?? 0) <= getCurrentYear(), {
      error: () => i18n.t('stable.horse.invalidYear'),
    }),
  photoUrls: z.array(z.string()),
});

function HorseForm({ horse }: { horse?: HorseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const [horseId] = useState(() => horse?.id ?? createUuid());
  const form = useAppForm({
    schema: horseSchema,
    defaultValues: {
      name: horse?.name ?? '',
      sex: horse?.sex,
      breed: horse?.breed ?? '',
      color: horse?.color ?? '',
      birthYear: String(horse?.birthYear ?? ''),
      photoUrls: horse?.photoUrl ? [horse.photoUrl] : [],
    },
    onSubmit: async ({ photoUrls: [photoUrl = null], ...values }) => {
      await saveHorse(outbox, horseId, { ...values, photoUrl }, { isNew: !horse });
      toast.show(t('common.saved'));
      if (horse) navigation.goBack();
      else navigation.dispatch(StackActions.replace('HorseDetail', { horseId }));
    },
  });
  const { control } = form;
  return (
    <FormScreen title={t(horse ? 'stable.horse.edit' : 'stable.horse.add')} form={form}>
      <RefusalNotice entityId={horseId} />
      <TextField control={control} name="name" label={t('stable.horse.name')} />
      <ChoiceField
        control={control}
        name="sex"
        label={t('stable.horse.sex')}
        choices={zHorseSex.options.map((value) => ({ value, label: t(`stable.sexes.${value}`) }))}
      />
      <MediaField
        isOptional
        control={control}
        name="photoUrls"
        label={t('common.media.photo')}
        maxCount={1}
      />
      <TextField isOptional control={control} name="breed" label={t('stable.horse.breed')} />
      <TextField
        isOptional
        control={control}
        name="birthYear"
        label={t('stable.horse.birthYear')}
        inputMode="numeric"
      />
      <TextField isOptional control={control} name="color" label={t('stable.horse.color')} />
    </FormScreen>
  );
}

function StoredHorseForm({ horseId }: { horseId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useHorse(horseId)} title={t('stable.horse.edit')} skeleton="rows">
      {({ horse }) => <HorseForm horse={horse} />}
    </QueryScreen>
  );
}

export default function HorseFormScreen({ route }: RootScreenProps<'HorseForm'>) {
  const horseId = route.params?.horseId;
  return horseId ? <StoredHorseForm horseId={horseId} /> : <HorseForm />;
}
