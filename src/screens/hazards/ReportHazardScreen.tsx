import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useListNearbyHazardsQuery } from '../../api/generated/endpoints';
import { zHazardCategory } from '../../api/generated/schemas/zod.gen';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import LocationField from '../../components/form/LocationField';
import MediaField from '../../components/form/MediaField';
import TextField from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import Metadata from '../../components/Metadata';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import Section from '../../components/Section';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../stores/hooks';
import { formatAge } from '../../utils/dates';
import AuthorityCard from './AuthorityCard';
import NearbyHazardNotice from './NearbyHazardNotice';
import { CATEGORY_ICONS, toHazardMarker } from './presentation';
import {
  buildReportRequest,
  createEmptyValues,
  hasRiderInput,
  MAX_DESCRIPTION_LENGTH,
  MAX_MEDIA_COUNT,
  readQueuedValues,
  REPORT_DRAFT_KEY,
  reportSchema,
} from './reportForm';
import { useConfirmedDiscard, useQueuedReport } from './useUnsentReports';

export default function ReportHazardScreen({ route, navigation }: RootScreenProps<'ReportHazard'>) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const reportId = route.params?.reportId;
  const refused = useQueuedReport(reportId);

  const form = useAppForm({
    schema: reportSchema,
    defaultValues: refused ? readQueuedValues(refused) : createEmptyValues(),
    draftKey: reportId ? undefined : REPORT_DRAFT_KEY,
    shouldKeepDraft: hasRiderInput,
    onSubmit: async (values) => {
      await outbox.enqueue(buildReportRequest(reportId ?? createUuid(), values), refused?.id);
      toast.show(t(isOnline ? 'hazards.form.queuedOnline' : 'hazards.form.queuedOffline'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [category, position, observedAt] = useWatch({
    control,
    name: ['category', 'position', 'observedAt'],
  });
  const nearby = useListNearbyHazardsQuery(position ?? skipToken).currentData?.items ?? [];
  const likelyDuplicate = nearby.find((hazard) => hazard.category === category) ?? nearby[0];

  const handleStartOver = useConfirmedDiscard(async () => form.discardDraft());

  return (
    <FormScreen title={t('hazards.report')} form={form} submitLabel={t('hazards.form.submit')}>
      {refused?.error && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title={t('hazards.timeline.refused')}
          message={getErrorMessage(refused.error)}
        />
      )}
      {form.hasRestoredDraft && (
        <Notice
          icon="create-outline"
          title={t('hazards.form.restored', { age: formatAge(observedAt) })}
          message={t('hazards.form.restoredMessage')}
          action={{ label: t('hazards.form.startOver'), onPress: handleStartOver }}
        />
      )}
      <Section title={t('hazards.form.what')}>
        <ChoiceField
          control={control}
          name="category"
          label={t('hazards.form.what')}
          isLabelHidden
          tileColumnCount={zHazardCategory.options.length}
          choices={zHazardCategory.options.map((value) => ({
            value,
            label: t(`hazards.tiles.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
        />
      </Section>
      <Section title={t('hazards.form.where')}>
        <LocationField
          control={control}
          name="position"
          label={t('hazards.form.where')}
          isLabelHidden
          // The rider may have left the hazard since starting the draft.
          locatesAutomatically={!form.hasRestoredDraft}
          markers={nearby.map(toHazardMarker)}
        />
        {likelyDuplicate && <NearbyHazardNotice hazard={likelyDuplicate} />}
        <AuthorityCard category={category} position={position} />
      </Section>
      <Section title={t('hazards.form.description')}>
        <TextField
          control={control}
          name="description"
          label={t('hazards.form.description')}
          isLabelHidden
          multiline
          placeholder={t('hazards.form.placeholder')}
          counterLimit={MAX_DESCRIPTION_LENGTH}
        />
      </Section>
      <Section title={t('hazards.form.media')}>
        <MediaField
          control={control}
          name="mediaUrls"
          label={t('hazards.form.media')}
          isLabelHidden
          hint={t('hazards.form.mediaHint')}
          maxCount={MAX_MEDIA_COUNT}
          allowsVideo
        />
        <Metadata icon="eye-off-outline" label={t('hazards.form.privacy')} />
      </Section>
    </FormScreen>
  );
}
