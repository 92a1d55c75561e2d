import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListUpcomingProposalsQuery } from '../../api/generated/endpoints';
import type { ConversationDetail, UserSummary } from '../../api/generated/endpoints';
import Avatar from '../../components/Avatar';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { colors, sizes, spacing } from '../../theme';
import { formatRideStart, getProposalTitle } from './chatLabels';

export const PINNED_BAR_PADDING = 6;

interface PinnedLinkProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function PinnedLink({ leading, title, subtitle, onPress }: PinnedLinkProps) {
  // In a narrow layout, the subtitle needs the picture's width.
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      {!isNarrow && leading}
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="metadata" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

function NextRideLink({ groupId, conversationId }: { groupId: string; conversationId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextRide = useListUpcomingProposalsQuery({ groupId }).currentData?.items[0];
  return nextRide ? (
    <PinnedLink
      leading={<IconTile icon="calendar-outline" tone="amber" />}
      title={getProposalTitle(nextRide)}
      subtitle={formatRideStart(nextRide.startsAt)}
      onPress={() => navigation.navigate('ProposalDetail', { proposalId: nextRide.id })}
    />
  ) : (
    <PinnedLink
      leading={<IconTile icon="rider" tone="amber" />}
      title={t('chat.proposal.create')}
      subtitle={t('chat.proposal.createHint')}
      onPress={() => navigation.navigate('ProposalForm', { conversationId })}
    />
  );
}

function PeerLink({ peer }: { peer: UserSummary | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!peer) {
    return (
      <View style={styles.link}>
        <Avatar user={null} />
        <Text variant="cardTitle" style={styles.texts}>
          {t('chat.accountDeleted')}
        </Text>
      </View>
    );
  }
  return (
    <PinnedLink
      leading={<Avatar user={peer} />}
      title={t('chat.viewProfile')}
      subtitle={t('chat.viewProfileHint')}
      onPress={() => navigation.navigate('RiderProfile', { userId: peer.id })}
    />
  );
}

/** A strip under the header. Its end is left free for the distress button to cover no message. */
export default function PinnedBar({ conversation }: { conversation: ConversationDetail }) {
  const { id, group, peer } = conversation;
  return (
    <View style={styles.bar}>
      {group ? <NextRideLink groupId={group.id} conversationId={id} /> : <PeerLink peer={peer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: PINNED_BAR_PADDING,
    paddingStart: spacing.gutter,
    paddingEnd: sizes.distressClearance,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  link: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
