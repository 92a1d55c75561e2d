import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { zHazardReportCreate } from '../../api/generated/schemas/zod.gen';
import { usePreciseFix } from '../../hooks/usePreciseFix';
import { useDevice } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import type { LatLng, MapMarker } from '../../services/map';
import { colors, radii, shadows, spacing, tones } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Notice from '../Notice';
import { useOverlay } from '../overlays/OverlayHost';
import Row from '../Row';
import Text from '../Text';
import CenterPin from './CenterPin';
import Field from './Field';
import type { BoundFieldProps } from './Field';
import LocationPicker from './LocationPicker';
import { getPinCamera, roundPinPosition } from './pinCamera';

const MAP_HEIGHT = 160;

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
 * The value is a LatLng, or null until GPS or the user sets it. The map in the form is still,
 * so that scrolling over it cannot move the pin; a press opens one that can be dragged.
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
  const isLocating = status === 'locating' || status === 'slow';

  const handlePick = async () => {
    const chosen = await showOverlay<LatLng>((close) => (
      <LocationPicker initialPosition={position} markers={markers} onClose={close} />
    ));
    if (chosen) handleChange(chosen);
  };

  const pickLabel = t(position ? 'common.location.move' : 'common.location.choose');
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <View style={[styles.frame, fieldState.invalid && styles.invalidFrame]}>
        <views.Map
          camera={getPinCamera(position)}
          markers={markers}
          isInteractive={false}
          accessibilityLabel={labelProps.label}
          style={StyleSheet.absoluteFill}
        />
        {position && <CenterPin />}
        <Pressable role="button" aria-label={pickLabel} onPress={handlePick} style={styles.cover}>
          <Row gap={spacing.xs} style={styles.pill}>
            {isLocating ? (
              <ActivityIndicator size="small" color={colors.accentText} />
            ) : (
              <Icon name="expand-outline" size={16} />
            )}
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {status === 'locating' ? t('common.location.locating') : pickLabel}
            </Text>
          </Row>
        </Pressable>
        <View style={styles.locate}>
          <IconButton
            isFloating
            icon="locate-outline"
            label={t('common.location.useMine')}
            onPress={() => setIsFixRequested(true)}
          />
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
  cover: { ...StyleSheet.absoluteFill, alignItems: 'flex-start', padding: spacing.sm },
  pill: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  locate: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
