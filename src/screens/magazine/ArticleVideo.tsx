import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../stores/hooks';
import { colors, radii, spacing } from '../../theme';
import { getPlayerUrl } from './articleDocument';

interface ArticleVideoProps {
  videoId: string;
  onLinkPress: (url: string) => void;
}

/** Contacts YouTube only after a press. */
export default function ArticleVideo({ videoId, onLinkPress }: ArticleVideoProps) {
  const { t } = useTranslation();
  const { apiUrl, device } = useRuntime();
  const { EmbeddedPlayer } = device.views;
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const [isStarted, setIsStarted] = useState(false);

  if (isStarted) {
    return (
      <EmbeddedPlayer
        url={getPlayerUrl(videoId)}
        referrerUrl={apiUrl}
        onLinkPress={onLinkPress}
        style={styles.frame}
      />
    );
  }
  return (
    <Touchable
      aria-disabled={!isOnline}
      onPress={() => setIsStarted(isOnline)}
      style={[styles.frame, styles.poster]}
    >
      <View style={styles.disc}>
        <Icon name={isOnline ? 'play' : 'cloud-offline-outline'} size={28} />
      </View>
      <Text variant="cardTitle" color={colors.onDark}>
        {t(isOnline ? 'magazine.video.play' : 'magazine.video.offline')}
      </Text>
      <Text variant="metadata" color={colors.secondaryOnDark}>
        YouTube
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // YouTube requires a player of at least 200 by 200 points.
  frame: { height: 200, overflow: 'hidden', borderRadius: radii.card },
  poster: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.panel },
  disc: {
    marginBottom: spacing.sm,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
