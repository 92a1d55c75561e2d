import { StyleSheet, View } from 'react-native';

import SearchField, { useSearchText } from '../../components/SearchField';
import { spacing } from '../../theme';

interface SearchHeaderProps {
  search: ReturnType<typeof useSearchText>;
  placeholder: string;
}

export default function SearchHeader({ search, placeholder }: SearchHeaderProps) {
  return (
    <View style={styles.header}>
      <SearchField value={search.text} onChange={search.setText} placeholder={placeholder} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
