import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useMediaPicker } from '../../media/useMediaPicker';
import { colors, radii, sizes, spacing } from '../../theme';
import Icon from '../Icon';
import Photo from '../Photo';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';
import type { BoundFieldProps } from './Field';

const TILE_SIZE = 76;
const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'images-outline' } as const;

interface MediaFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  /** With 1, a new photo replaces the current one. */
  maxCount: number;
  allowsVideo?: boolean;
  /** Marks the first photo as the cover, and moves a pressed photo to the front. */
  isOrdered?: boolean;
}

/** The value is a list of media URLs, local or the server's. */
export default function MediaField<Values extends FieldValues, Output>({
  control,
  name,
  maxCount,
  allowsVideo,
  isOrdered,
  ...labelProps
}: MediaFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const urls: string[] = field.value ?? [];
  // Compression takes seconds, during which the user can remove or reorder attachments.
  const latestUrls = useRef(urls);
  latestUrls.current = urls;
  const isSingle = maxCount === 1;
  const currentCount = isSingle ? 0 : urls.length;
  const { pickMedia, isPreparing } = useMediaPicker({ maxCount, currentCount, allowsVideo });
  const [problem, setProblem] = useState<string>();

  const handleAdd = async (source: keyof typeof SOURCE_ICONS) => {
    const result = await pickMedia(source);
    setProblem(result.problem);
    if (result.urls.length === 0) return;
    field.onChange(isSingle ? result.urls : [...latestUrls.current, ...result.urls]);
  };

  return (
    <Field {...labelProps} error={problem ?? fieldState.error?.message}>
      <Row wraps>
        {urls.map((url, index) => {
          const position = index + 1;
          const otherUrls = urls.filter((other) => other !== url);
          const photo = <Photo url={url} style={styles.tile} />;
          return (
            <View key={url}>
              {isOrdered && index > 0 ? (
                <Touchable
                  aria-label={t('common.media.moveFirst', { position })}
                  onPress={() => field.onChange([url, ...otherUrls])}
                >
                  {photo}
                </Touchable>
              ) : (
                <View accessible role="img" aria-label={t('common.media.item', { position })}>
                  {photo}
                </View>
              )}
              {isOrdered && index === 0 && (
                <Text variant="badge" isCentered maxFontSizeMultiplier={1} style={styles.cover}>
                  {t('common.media.cover')}
                </Text>
              )}
              <Touchable
                aria-label={t('common.media.remove', { position })}
                onPress={() => {
                  setProblem(undefined);
                  field.onChange(otherUrls);
                }}
                style={styles.remove}
              >
                <View style={styles.removeDisc}>
                  <Icon name="close" size={16} color={colors.onDark} />
                </View>
              </Touchable>
            </View>
          );
        })}
        {isPreparing && (
          <View
            accessible
            aria-label={t('common.media.preparing')}
            style={[styles.tile, styles.source]}
          >
            <ActivityIndicator color={colors.accentText} />
          </View>
        )}
        {(['camera', 'gallery'] as const).map((source) => (
          <Touchable
            key={source}
            disabled={isPreparing}
            onPress={() => handleAdd(source)}
            style={[styles.tile, styles.source]}
          >
            <Icon name={SOURCE_ICONS[source]} size={24} />
            <Text variant="badge" maxFontSizeMultiplier={1.2}>
              {t(`common.media.${source}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.thumbnail },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  cover: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    end: 0,
    borderBottomStartRadius: radii.thumbnail,
    borderBottomEndRadius: radii.thumbnail,
    backgroundColor: colors.accent,
  },
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    end: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: 3, borderRadius: radii.round, backgroundColor: colors.dark },
});
