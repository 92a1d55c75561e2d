import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zTripCreate, zVisibility } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import { getVisibilityChoices } from '../../components/form/commonChoices';
import MediaField from '../../components/form/MediaField';
import TextField from '../../components/form/TextField';
import ParticipantsField from '../community/participants/ParticipantsField';
import { useStable } from '../stable/useStable';

const MAX_PHOTO_COUNT = 10;

export const tripSchema = z.object({
  title: z.string().trim().pipe(zTripCreate.shape.title),
  horseId: z.string().nullable(),
  visibility: zVisibility,
  photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT),
  participants: zTripCreate.shape.participants.unwrap().unwrap(),
});

export type TripValues = z.infer<typeof tripSchema>;

export default function TripFields({
  control,
}: {
  control: Control<TripValues, unknown, TripValues>;
}) {
  const { t } = useTranslation();
  const horses = useStable().currentData?.horses ?? [];
  return (
    <>
      <TextField control={control} name="title" label={t('trips.form.name')} />
      {horses.length > 0 && (
        <ChoiceField
          control={control}
          name="horseId"
          label={t('stable.rides.horse')}
          choices={horses.map(({ id, name }) => ({ value: id, label: name, icon: 'horse-head' }))}
          isOptional
        />
      )}
      <ChoiceField
        control={control}
        name="visibility"
        label={t('trips.form.visibility')}
        hint={t('trips.form.visibilityHint')}
        choices={getVisibilityChoices()}
        tileColumnCount={3}
      />
      <MediaField
        control={control}
        name="photoUrls"
        label={t('trips.form.photos')}
        maxCount={MAX_PHOTO_COUNT}
        isOptional
        isOrdered
      />
      <ParticipantsField
        control={control}
        name="participants"
        label={t('community.participants.label')}
      />
    </>
  );
}
