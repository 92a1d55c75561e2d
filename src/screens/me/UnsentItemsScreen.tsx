import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/form/Field';
import List from '../../components/List';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import type { Operation } from '../../outbox/operations';
import { useAllOperations } from '../../outbox/useOperations';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/dates';

function OperationCard({ operation }: { operation: Operation }) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const confirmDeletion = useConfirmedDeletion();

  const handleDiscard = () =>
    confirmDeletion({
      title: t('me.unsent.discardTitle'),
      message: operation.title,
      onDelete: () => outbox.discard(operation.id),
    });

  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" numberOfLines={2}>
        {operation.title}
      </Text>
      <Row wraps>
        <PendingBadge operation={operation} />
        <Text variant="metadata">{formatAge(operation.createdAt)}</Text>
      </Row>
      {operation.error && (
        <>
          <FieldError message={getErrorMessage(operation.error)} />
          <Row wraps>
            <Button
              isCompact
              variant="outline"
              label={t('common.actions.retry')}
              onPress={() => outbox.retry(operation.id)}
            />
            <Button
              isCompact
              variant="dangerLink"
              label={t('common.actions.delete')}
              onPress={handleDiscard}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

export default function UnsentItemsScreen({ navigation }: RootScreenProps<'UnsentItems'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const operations = useAllOperations();
  return (
    <Screen title={t('me.unsent.title')}>
      <List
        source={{ items: operations, refetch: () => runtime.resumeSending() }}
        renderItem={(operation) => <OperationCard operation={operation} />}
        empty={{
          icon: 'cloud-done-outline',
          title: t('me.unsent.emptyTitle'),
          message: t('me.unsent.emptyMessage'),
          action: { label: t('common.actions.back'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
