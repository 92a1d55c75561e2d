import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import { spacing } from '../../theme';
import BusinessRow from './BusinessRow';
import type { BusinessRowProps } from './BusinessRow';

export default function BusinessCard({ business }: Pick<BusinessRowProps, 'business'>) {
  return (
    <Card isFlush style={styles.card}>
      <BusinessRow business={business} hasDivider={false} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
});
