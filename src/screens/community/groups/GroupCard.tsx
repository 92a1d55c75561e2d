import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Metadata from '../../../components/Metadata';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import GroupBadges from './GroupBadges';
import GroupFacts from './GroupFacts';
import type { GroupView } from './pendingGroups';

export default function GroupCard({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}>
      <Photo url={group.photoUrl} region={group.region} seed={group.id} style={styles.cover} />
      <View style={styles.badges}>
        <GroupBadges group={group} />
      </View>
      <View style={styles.details}>
        <Text variant="section" numberOfLines={2}>
          {group.name}
        </Text>
        {!!group.description && (
          <Text isAuthored variant="metadata" color={colors.body} numberOfLines={2}>
            {group.description}
          </Text>
        )}
        <Row wraps gap={spacing.md} style={styles.facts}>
          <GroupFacts group={group} />
          {group.pendingCount > 0 && (
            <Metadata
              icon="person-add-outline"
              color={colors.accentText}
              label={t('community.groups.pendingCount', { count: group.pendingCount })}
            />
          )}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 120 },
  badges: { position: 'absolute', top: spacing.sm, start: spacing.sm, end: spacing.sm },
  details: { gap: spacing.xs, padding: spacing.md },
  facts: { rowGap: 0 },
});
