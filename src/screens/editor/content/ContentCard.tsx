import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FlagTargetType } from '../../../api/generated/endpoints';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { radii, spacing } from '../../../theme';
import { TARGET_KINDS } from '../presentation';

const THUMBNAIL_SIZE = 64;

interface ContentCardProps {
  targetType: FlagTargetType;
  title: string;
  subtitle: string;
  mediaUrl: string | undefined;
  badges: ReactNode;
  onPress: () => void;
}

export default function ContentCard(props: ContentCardProps) {
  const tile = <IconTile icon={TARGET_KINDS[props.targetType].icon} size={THUMBNAIL_SIZE} />;
  return (
    <Card onPress={props.onPress} style={styles.card}>
      <Photo url={props.mediaUrl} fallback={tile} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {props.title}
        </Text>
        <Text variant="metadata" numberOfLines={2}>
          {props.subtitle}
        </Text>
        {!!props.badges && <Row wraps>{props.badges}</Row>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  texts: { flex: 1, gap: spacing.xs },
});
