import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isGone } from '../api/errors';
import type { ListSource } from '../hooks/usePagedQuery';
import { useRefetchOnReturn } from '../hooks/useRefetchOnReturn';
import { colors, spacing } from '../theme';
import Button from './Button';
import EmptyState from './EmptyState';
import type { EmptyStateProps } from './EmptyState';
import ErrorState from './ErrorState';
import ListCell from './ListCell';
import { useBottomClearance, useRefreshControl } from './scrolling';
import Skeleton from './Skeleton';
import type { SkeletonShape } from './Skeleton';

/** In a shorter list, an illustration would push the empty state's action out of view. */
const MIN_ILLUSTRATED_HEIGHT = 400;

interface ListProps<Item> {
  source: ListSource<Item>;
  /** The row is memoised on its props, so an inline callback or object makes it render again. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps;
  skeleton?: SkeletonShape;
  /** Scrolls with the items, and stays mounted in every state. */
  header?: ReactElement;
  /** The space under each item; 0 for divided rows. */
  gap?: number;
  paddingTop?: number;
}

/** A virtualised list with its loading, empty and error states, paging and pull to refresh. */
export default function List<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  gap = spacing.md,
  skeleton = gap === 0 ? 'plainRows' : 'rows',
  paddingTop = spacing.gutter,
}: ListProps<Item>) {
  const { t } = useTranslation();
  const { error, refetch, loadMore, isLoadingMore, loadMoreError } = source;
  const items = isGone(error) ? undefined : source.items;
  const paddingBottom = useBottomClearance();
  const [isIllustrated, setIsIllustrated] = useState(true);
  useRefetchOnReturn(refetch);

  const renderPlaceholder = () => {
    if (items) return <EmptyState isIllustrated={isIllustrated} {...empty} />;
    if (!error) return <Skeleton shape={skeleton} />;
    return <ErrorState error={error} onRetry={refetch} isIllustrated={isIllustrated} />;
  };
  const renderFooter = () => {
    if (isLoadingMore)
      return <ActivityIndicator color={colors.accentText} style={styles.spinner} />;
    if (!loadMoreError || !loadMore) return null;
    return <Button variant="link" label={t('common.actions.retry')} onPress={loadMore} />;
  };

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <ListCell gap={gap}>{renderItem(item, index)}</ListCell>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onLayout={({ nativeEvent }) =>
        setIsIllustrated(nativeEvent.layout.height >= MIN_ILLUSTRATED_HEIGHT)
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(refetch)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // An item added at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingTop, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.gutter },
  spinner: { padding: spacing.gutter },
});
