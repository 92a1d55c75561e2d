import type { Runtime } from '../../runtime';
import { applySuspension } from '../../stores/suspension';
import type { ApiTag } from '../endpointTypes';
import { api } from '../generated/endpoints';
import type { NotificationKind } from '../generated/endpoints';
import type { ConnectionListener } from './SocketConnection';
import type { ServerEvent } from './transport';

const MEMBERSHIP_TAGS: ApiTag[] = ['groups', 'chat', 'proposals'];

const TAGS_BY_NOTIFICATION_KIND: Partial<Record<NotificationKind, ApiTag[]>> = {
  friend_request: ['friends'],
  friend_accepted: ['friends', 'routes', 'trips'],
  join_request: ['groups'],
  trip_participant: ['trips'],
  report_status: ['hazards'],
  ad_expiring: ['ads'],
  claim_approved: ['businesses'],
  claim_rejected: ['businesses'],
};

/** Turns what the socket reports into stored messages and refetched queries. */
export function createConnectionListener({ store, messages }: Runtime): ConnectionListener {
  const invalidate = (tags: ApiTag[]) => store.dispatch(api.util.invalidateTags(tags));

  const handleEvent = ({ name, payload }: ServerEvent) => {
    switch (name) {
      case 'message:new':
      case 'message:deleted': {
        void messages.receive(payload);
        const { proposalId } = payload;
        invalidate(proposalId ? ['chat', 'proposals'] : ['chat']);
        // Puts the card in the response cache, for reading without a signal.
        if (proposalId) store.dispatch(api.util.prefetch('getProposal', { proposalId }, {}));
        return;
      }
      case 'message:moderated':
        void messages.getFeed(payload.conversationId).synchronize();
        return invalidate(['chat', 'proposals', 'moderation']);
      case 'proposal:updated':
        return invalidate(['proposals']);
      case 'member:approved':
        return invalidate(MEMBERSHIP_TAGS);
      case 'member:removed':
        void messages.forget(payload.conversationId);
        return invalidate(MEMBERSHIP_TAGS);
      case 'account:suspended':
        return store.dispatch(applySuspension());
      case 'notification:new':
        return invalidate(['notifications', ...(TAGS_BY_NOTIFICATION_KIND[payload.kind] ?? [])]);
    }
  };

  return {
    onConnect: () => {
      invalidate([...MEMBERSHIP_TAGS, 'notifications', 'friends']);
      void messages.synchronizeWatched();
    },
    onEvent: handleEvent,
  };
}
