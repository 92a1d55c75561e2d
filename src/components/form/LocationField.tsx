import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { zHazardReportCreate } from '../../api/generated/schemas/zod.gen';
import { usePreciseFix } from '../../hooks/usePreciseFix';
import { useDevice } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import type { LatLng, MapMarker } from '../../services/map';
import { colors, radii, spacing, tones } from '../../theme';
import IconButton from '../IconButton';
import Notice from '../Notice';
import { useOverlay } from '../overlays/OverlayHost';
import Touchable from '../Touchable';
import Field from './Field';
import type { BoundFieldProps } from './Field';
import LocationPicker from './LocationPicker';
import MapLabel from './MapLabel';
import { getPinCamera, roundPinPosition } from './pinCamera';
import PinMap from './PinMap';

const MAP_HEIGHT = 176;

/** A required position whose default value is null. */
export const locationSchema = z.custom<LatLng | null>().pipe(
  z.object(zHazardReportCreate.pick({ lat: true, lng: true }).shape, {
    error: () => i18n.t('common.location.required'),
  }),
);

interface LocationFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  /** Fills an empty value from GPS, for something that is where the user stands. */
  locatesAutomatically?: boolean;
  markers?: MapMarker[];
}

/**
 * The value is a LatLng, or null until GPS or the user sets it. Without a value the map shows the
 * whole country, too coarse to drag a pin on, so a press opens the full-screen map.
 */
export default function LocationField<Values extends FieldValues, Output>({
  control,
  name,
  locatesAutomatically = false,
  markers,
  ...labelProps
}: LocationFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { links, views } = useDevice();
  const showOverlay = useOverlay();
  const { field, fieldState } = useController({ control, name });
  const position: LatLng | null = field.value ?? null;
  const [isFixRequested, setIsFixRequested] = useState(false);

  const handleChange = (chosen: LatLng) => {
    setIsFixRequested(false);
    field.onChange(roundPinPosition(chosen));
  };
  const status = usePreciseFix(isFixRequested || (locatesAutomatically && !position), handleChange);

  const handlePick = async () => {
    const chosen = await showOverlay<LatLng>((close) => (
      <LocationPicker initialPosition={position} markers={markers} onClose={close} />
    ));
    if (chosen) handleChange(chosen);
  };

  const isLocating = status === 'locating';
  const chooseLabel = t('common.location.choose');
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <View style={[styles.frame, fieldState.invalid && styles.invalidFrame]}>
        {position ? (
          <PinMap
            position={position}
            label={labelProps.label}
            markers={markers}
            isLocating={isLocating}
            onChange={handleChange}
          />
        ) : (
          <>
            <views.Map
              camera={getPinCamera(null)}
              isInteractive={false}
              accessibilityLabel={labelProps.label}
              style={StyleSheet.absoluteFill}
            />
            <Touchable
              aria-label={chooseLabel}
              onPress={handlePick}
              style={StyleSheet.absoluteFill}
            >
              {isLocating ? (
                <MapLabel isBusy text={t('common.location.locating')} />
              ) : (
                <MapLabel icon="expand-outline" text={chooseLabel} />
              )}
            </Touchable>
          </>
        )}
        <View style={styles.buttons}>
          <IconButton
            isFloating
            icon="locate-outline"
            label={t('common.location.useMine')}
            onPress={() => setIsFixRequested(true)}
          />
          {position && (
            <IconButton
              isFloating
              icon="expand-outline"
              label={t('common.location.expand')}
              onPress={handlePick}
            />
          )}
        </View>
      </View>
      {status === 'slow' && (
        <Notice
          icon="location-outline"
          title={t('common.location.slow')}
          message={t('common.location.chooseInstead')}
        />
      )}
      {status === 'denied' && (
        <Notice
          icon="location-outline"
          title={t('common.location.denied')}
          message={t('common.location.chooseInstead')}
          action={{ label: t('common.actions.openSettings'), onPress: () => links.openSettings() }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalidFrame: { borderColor: tones.red.text },
  buttons: { position: 'absolute', top: spacing.sm, end: spacing.sm, gap: spacing.sm },
});
