import { useTranslation } from 'react-i18next';

import { isTransient, toApiError } from '../../api/errors';
import Metadata from '../../components/Metadata';
import Notice from '../../components/Notice';
import TrackMap from '../../components/TrackMap';
import { getErrorMessage, translateErrorCode } from '../../i18n/errorMessages';
import { colors } from '../../theme';
import { formatDistance } from '../../utils/format';
import type { RouteSource } from './routeCreation';
import { useTrimmedPreview } from './useTrimmedPreview';

interface PublicLinePreviewProps {
  source: RouteSource;
  trimsEndpoints: boolean;
}

/** A solid line is exactly what will be published. Anything else, or not yet known, is dashed. */
export default function PublicLinePreview({ source, trimsEndpoints }: PublicLinePreviewProps) {
  const { t } = useTranslation();
  const { currentData: preview, error, refetch } = useTrimmedPreview(source);

  const renderCaption = () => {
    if (!trimsEndpoints) {
      const distance = formatDistance(source.distanceKm);
      return (
        <Notice
          icon="eye-outline"
          title={t('routes.preview.untrimmedTitle', { distance })}
          message={t('routes.preview.untrimmedMessage')}
        />
      );
    }
    if (preview?.geometry) {
      const label = t('routes.preview.trimmed', { distance: formatDistance(preview.distanceKm) });
      return <Metadata icon="shield-checkmark-outline" color={colors.body} label={label} />;
    }
    if (preview)
      return <Notice tone="red" title={translateErrorCode('route_hidden_by_trimming')} />;
    if (!error) return <Metadata icon="hourglass-outline" label={t('routes.preview.loading')} />;
    return (
      <Notice
        tone="blue"
        icon="cloud-offline-outline"
        title={t('routes.preview.unavailableTitle')}
        message={
          isTransient(toApiError(error))
            ? t('routes.preview.unavailableMessage')
            : getErrorMessage(error)
        }
        action={{ label: t('common.actions.retry'), onPress: refetch }}
      />
    );
  };

  return (
    <>
      <TrackMap
        title={source.title}
        track={trimsEndpoints ? (preview ?? null) : source}
        guide={trimsEndpoints ? source : null}
      />
      {renderCaption()}
    </>
  );
}
