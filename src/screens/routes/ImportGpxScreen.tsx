import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import { NeedsConnectionContext } from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import { importGpx } from './gpxImport';
import type { ImportedTrack } from './gpxImport';
import RouteForm from './RouteForm';
import { useCreateRoute } from './useCreateRoute';

function GpxPicker({ onImport }: { onImport: (track: ImportedTrack) => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>();

  const handlePick = async () => {
    try {
      const document = await runtime.device.media.pickDocument();
      if (!document) return;
      setError(undefined);
      setProgress(0);
      onImport(await importGpx(runtime, document, setProgress));
    } catch (cause) {
      setError(cause);
    } finally {
      setProgress(null);
    }
  };

  const getButtonLabel = () => {
    if (progress === null) return t('routes.import.pick');
    if (progress === 1) return t('routes.import.reading');
    return t('common.uploading', { percent: Math.round(progress * 100) });
  };
  const footer = (
    <Button
      icon="folder-open-outline"
      label={getButtonLabel()}
      isBusy={progress !== null}
      onPress={handlePick}
    />
  );
  return (
    <Screen title={t('routes.import.title')} footer={footer}>
      <ScrollContent>
        {error !== undefined && (
          <Notice
            tone="red"
            icon="alert-circle-outline"
            title={t('routes.import.failed')}
            message={getErrorMessage(error)}
          />
        )}
        <EmptyState
          icon="document-attach-outline"
          region="south"
          title={t('routes.import.heading')}
          message={t('routes.import.message')}
        />
      </ScrollContent>
    </Screen>
  );
}

export default function ImportGpxScreen() {
  const { t } = useTranslation();
  const { createRoute } = useCreateRoute();
  const [track, setTrack] = useState<ImportedTrack>();
  if (!track) {
    // The server parses the file; only the route that is made from it can be queued.
    return (
      <NeedsConnectionContext value>
        <GpxPicker onImport={setTrack} />
      </NeedsConnectionContext>
    );
  }

  const { title, region, geometry, segmentStartIndexes } = track;
  return (
    <RouteForm
      title={t('routes.import.title')}
      submitLabel={t('routes.import.submit')}
      source={track}
      defaultValues={{ title, region, visibility: 'private' }}
      onSubmit={(values) => createRoute({ ...values, geometry, segmentStartIndexes })}
    />
  );
}
