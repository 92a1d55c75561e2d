import { StyleSheet, View } from 'react-native';

import { useGetMeQuery } from '../../api/generated/endpoints';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { spacing } from '../../theme';
import HiddenNotice from './HiddenNotice';

export default function HiddenProfileNotice() {
  const { currentData: me, refetch } = useGetMeQuery();
  // No event announces that a profile was hidden or restored.
  useRefetchOnReturn(refetch);
  if (!me?.hiddenAt) return null;
  return (
    <View style={styles.notice}>
      <HiddenNotice targetType="profile" targetId={me.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.gutter, paddingBottom: spacing.xs },
});
