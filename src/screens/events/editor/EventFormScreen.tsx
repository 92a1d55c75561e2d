import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateEventMutation,
  useDeleteEventMutation,
  useGetEventQuery,
  useUpdateEventMutation,
} from '../../../api/generated/endpoints';
import type { EventDetail } from '../../../api/generated/endpoints';
import ChoiceField from '../../../components/form/ChoiceField';
import { getRegionChoices } from '../../../components/form/commonChoices';
import DateField from '../../../components/form/DateField';
import LocationField from '../../../components/form/LocationField';
import MediaField from '../../../components/form/MediaField';
import TextField from '../../../components/form/TextField';
import PublicationFormScreen from '../../../components/publishing/PublicationFormScreen';
import { usePreview } from '../../../components/publishing/usePreview';
import { usePublicationForm } from '../../../components/publishing/usePublicationForm';
import QueryScreen from '../../../components/QueryScreen';
import Section from '../../../components/Section';
import { useMediaUpload } from '../../../media/useMediaUpload';
import type { RootScreenProps } from '../../../navigation/types';
import EventContent from '../EventContent';
import { getTypeChoices } from '../presentation';
import {
  createEventValues,
  eventSchema,
  MAX_DESCRIPTION_LENGTH,
  toEventValues,
} from './eventValues';

function EventForm({ event }: { event?: EventDetail }) {
  const { t } = useTranslation();
  const uploadMedia = useMediaUpload();
  const showPreview = usePreview();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [deleteEvent] = useDeleteEventMutation();
  const [defaultValues] = useState(() => (event ? toEventValues(event) : createEventValues()));

  const form = usePublicationForm({
    schema: eventSchema,
    defaultValues,
    draftKey: `event:${event?.id ?? 'new'}`,
    onSave: async (values) => {
      const body = { ...values, imageUrl: await uploadMedia(values.imageUrl) };
      const request = event
        ? updateEvent({ eventId: event.id, eventUpdate: body })
        : createEvent({ eventCreate: body });
      await request.unwrap();
    },
  });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });

  const handlePreview = form.handleSubmit((values) => {
    const preview = { publishedAt: null, isInterested: false, interestedCount: 0, ...event };
    showPreview(
      { url: values.imageUrl, region: values.region, seed: values.id },
      <EventContent event={{ ...preview, ...values }} />,
    );
  });

  return (
    <PublicationFormScreen
      title={t(event ? 'events.editor.edit' : 'events.editor.create')}
      form={form}
      stored={event}
      onPreview={handlePreview}
      onDelete={(eventId) => deleteEvent({ eventId }).unwrap()}
    >
      <Section title={t('events.editor.what')}>
        <TextField control={control} name="title" label={t('events.fields.title')} />
        <ChoiceField
          control={control}
          name="type"
          label={t('events.fields.type')}
          choices={getTypeChoices()}
          tileColumnCount={2}
        />
        <TextField
          control={control}
          name="description"
          label={t('events.fields.description')}
          isOptional
          multiline
          counterLimit={MAX_DESCRIPTION_LENGTH}
        />
        <MediaField
          control={control}
          name="imageUrls"
          label={t('common.media.photo')}
          isOptional
          maxCount={1}
        />
      </Section>
      <Section title={t('events.editor.when')}>
        <DateField control={control} name="startDate" label={t('events.fields.startDate')} />
        <DateField
          control={control}
          name="startTime"
          mode="time"
          label={t('events.fields.startTime')}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('events.fields.endDate')}
          hint={t('events.editor.endDateHint')}
          minimum={startDate}
          isOptional
        />
        <DateField
          control={control}
          name="endTime"
          mode="time"
          label={t('events.fields.endTime')}
        />
      </Section>
      <Section title={t('events.editor.where')}>
        <TextField control={control} name="venue" label={t('events.fields.venue')} />
        <ChoiceField
          control={control}
          name="region"
          label={t('events.fields.region')}
          choices={getRegionChoices()}
        />
        <LocationField control={control} name="location" label={t('events.fields.location')} />
      </Section>
    </PublicationFormScreen>
  );
}

export default function EventFormScreen({ route }: RootScreenProps<'EventForm'>) {
  const { t } = useTranslation();
  const query = useGetEventQuery(route.params ?? skipToken);
  if (!route.params) return <EventForm />;
  return (
    <QueryScreen query={query} title={t('events.editor.edit')} skeleton="rows">
      {/* The key replaces cached values with the server's; typed ones return from the draft. */}
      {(event) => <EventForm key={JSON.stringify(toEventValues(event))} event={event} />}
    </QueryScreen>
  );
}
