import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zRouteCreate } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import { getRegionChoices, getVisibilityChoices } from '../../components/form/commonChoices';
import FormScreen from '../../components/form/FormScreen';
import MediaField from '../../components/form/MediaField';
import SwitchField from '../../components/form/SwitchField';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import Section from '../../components/Section';
import PublicLinePreview from './PublicLinePreview';
import { getDifficultyChoices, getFactChoices, getRidingTypeChoices } from './routeLabels';
import type { RouteSource } from './routeCreation';

const MAX_PHOTO_COUNT = 10;

const routeSchema = zRouteCreate
  .omit({ id: true, tripId: true, geometry: true, segmentStartIndexes: true })
  .extend({ photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT) });

export type RouteFormValues = z.output<typeof routeSchema>;

interface RouteFormProps {
  title: string;
  submitLabel?: string;
  defaultValues: Partial<RouteFormValues>;
  /** Shows the line and the trimming switch, for a route that the server does not have yet. */
  source?: RouteSource;
  notice?: ReactNode;
  onSubmit: (values: RouteFormValues) => Promise<void>;
}

export default function RouteForm({
  title,
  submitLabel,
  defaultValues,
  source,
  notice,
  onSubmit,
}: RouteFormProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: routeSchema,
    defaultValues: {
      trimsEndpoints: true,
      description: '',
      ridingType: 'trail',
      facts: [],
      photoUrls: [],
      ...defaultValues,
    },
    onSubmit,
  });
  const { control } = form;
  const trimsEndpoints = useWatch({ control, name: 'trimsEndpoints' }) ?? true;

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      {notice}
      {source && (
        <Section title={t('routes.preview.title')}>
          <SwitchField
            control={control}
            name="trimsEndpoints"
            label={t('routes.preview.trim')}
            hint={t('routes.preview.trimHint')}
          />
          <PublicLinePreview source={source} trimsEndpoints={trimsEndpoints} />
        </Section>
      )}
      <Section title={t('routes.detail.about')}>
        <TextField control={control} name="title" label={t('routes.fields.title')} />
        <ChoiceField
          control={control}
          name="region"
          label={t('routes.fields.region')}
          choices={getRegionChoices()}
        />
        <ChoiceField
          control={control}
          name="difficulty"
          label={t('routes.fields.difficulty')}
          choices={getDifficultyChoices()}
        />
        <ChoiceField
          control={control}
          name="ridingType"
          label={t('routes.fields.ridingType')}
          choices={getRidingTypeChoices()}
          tileColumnCount={4}
        />
        <TextField
          multiline
          isOptional
          control={control}
          name="description"
          label={t('routes.fields.description')}
          placeholder={t('routes.fields.descriptionPlaceholder')}
          counterLimit={routeSchema.shape.description.unwrap().unwrap().maxLength}
        />
      </Section>
      <Section title={t('routes.fields.facts')}>
        <ChoiceField
          allowsMultiple
          isLabelHidden
          control={control}
          name="facts"
          label={t('routes.fields.facts')}
          choices={getFactChoices()}
        />
      </Section>
      <Section title={t('routes.fields.photos')}>
        <MediaField
          isOrdered
          isLabelHidden
          control={control}
          name="photoUrls"
          label={t('routes.fields.photos')}
          maxCount={MAX_PHOTO_COUNT}
        />
      </Section>
      <Section title={t('routes.fields.visibility')}>
        <ChoiceField
          isLabelHidden
          control={control}
          name="visibility"
          label={t('routes.fields.visibility')}
          choices={getVisibilityChoices()}
          tileColumnCount={3}
        />
      </Section>
    </FormScreen>
  );
}
