import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import type { IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { spacing } from '../../theme';

/** Holds divided rows. */
export function RowsCard({ children }: { children: ReactNode }) {
  return (
    <Card isFlush style={styles.card}>
      {children}
    </Card>
  );
}

interface PlaceholderProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

function Placeholder({ icon, subtitle, ...rowProps }: PlaceholderProps) {
  return (
    <RowsCard>
      <ListRow {...rowProps} leading={<IconTile icon={icon} tone="amber" />} hasDivider={false}>
        {/* Not the row's `subtitle`, which would truncate the guidance. */}
        <Text variant="metadata">{subtitle}</Text>
      </ListRow>
    </RowsCard>
  );
}

interface HomeSectionProps<Item> extends Omit<ComponentProps<typeof Section>, 'children'> {
  /** Undefined until there is data, cached or fresh. */
  items: Item[] | undefined;
  hasFailed: boolean;
  onRetry: () => void;
  empty: PlaceholderProps;
  children: (items: Item[]) => ReactNode;
}

export default function HomeSection<Item>(props: HomeSectionProps<Item>) {
  const { title, action, items, hasFailed, onRetry, empty, children } = props;
  const { t } = useTranslation();
  const renderContent = () => {
    if (items) return items.length > 0 ? children(items) : <Placeholder {...empty} />;
    if (!hasFailed) return <Skeleton shape="rows" count={2} />;
    return (
      <Placeholder
        icon="refresh"
        title={t('common.loadFailed')}
        subtitle={t('common.actions.retry')}
        onPress={onRetry}
      />
    );
  };
  return (
    <Section title={title} action={action}>
      {renderContent()}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
});
