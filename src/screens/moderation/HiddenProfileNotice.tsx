import { StyleSheet, View } from 'react-native';

import { useMe } from '../../hooks/useMe';
import { spacing } from '../../theme';
import HiddenNotice from './HiddenNotice';

export default function HiddenProfileNotice() {
  const me = useMe();
  if (!me?.hiddenAt) return null;
  return (
    <View style={styles.notice}>
      <HiddenNotice targetType="profile" targetId={me.id} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.gutter } });
