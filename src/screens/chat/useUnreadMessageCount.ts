import { useCountUnreadMessagesQuery } from '../../api/generated/endpoints';

export function useUnreadMessageCount(): number {
  return useCountUnreadMessagesQuery().data?.count ?? 0;
}
