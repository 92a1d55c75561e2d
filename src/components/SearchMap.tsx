import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapSelection } from '../hooks/useMapSelection';
import { useDevice } from '../hooks/useRuntime';
import type { MapProps } from '../services/map';
import MapCard, { MAP_CARD_INSETS } from './MapCard';
import { useOverlay } from './overlays/OverlayHost';
import Sheet from './overlays/Sheet';

interface RowProps {
  onPress: () => void;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

interface SearchMapProps<Item> extends Pick<
  MapProps,
  'camera' | 'insets' | 'lines' | 'markers' | 'userPosition' | 'onMarkerPress'
> {
  /** The prefix of the translation keys that name the items. */
  messageKey: 'routes.map' | 'businesses.map';
  selection: MapSelection;
  selected: { item: Item | undefined; error: unknown };
  /** The matches in view. `items` is empty when they are too many to list. */
  area: { items: Item[]; totalCount: number } | undefined;
  error: unknown;
  onRetry: () => void;
  renderRow: (item: Item, rowProps: RowProps) => ReactNode;
  onOpenItem: (itemId: string) => void;
}

/** A search's matches on a map, under a card that counts them or shows the selected one. */
export default function SearchMap<Item extends { id: string }>({
  messageKey,
  selection,
  selected,
  area,
  error,
  onRetry,
  renderRow,
  onOpenItem,
  ...mapProps
}: SearchMapProps<Item>) {
  const { t } = useTranslation();
  const { Map } = useDevice().views;
  const showOverlay = useOverlay();

  // Items at one position never separate on the map, so they are offered as a list too.
  const showList = async (items: Item[]) => {
    const itemId = await showOverlay<string>((close) => (
      <Sheet title={t(`${messageKey}.listTitle`)} onDismiss={close}>
        <View>
          {items.map((item) => (
            <View key={item.id}>{renderRow(item, { onPress: () => close(item.id) })}</View>
          ))}
        </View>
      </Sheet>
    ));
    if (itemId) onOpenItem(itemId);
  };

  const summarizeArea = ({ items, totalCount: count }: NonNullable<typeof area>) => {
    const listAction = { label: t(`${messageKey}.list`), onPress: () => showList(items) };
    return {
      message: count > 0 ? t(`${messageKey}.count`, { count }) : t(`${messageKey}.none`),
      action: items.length > 0 ? listAction : undefined,
    };
  };

  const { item } = selected;
  const renderSelectedRow =
    item &&
    ((trailing: ReactNode) =>
      renderRow(item, { onPress: () => onOpenItem(item.id), trailing, hasDivider: false }));

  return (
    <View style={styles.fill}>
      <Map
        clustersMarkers
        insets={MAP_CARD_INSETS}
        selectedMarkerId={selection.selectedId}
        accessibilityLabel={t(`${messageKey}.label`)}
        onMarkerPress={selection.selectItem}
        onViewportChange={selection.handleViewportChange}
        style={StyleSheet.absoluteFill}
        {...mapProps}
      />
      <MapCard
        selection={
          selection.selectedId ? { renderRow: renderSelectedRow, error: selected.error } : undefined
        }
        onClearSelection={selection.clearSelection}
        summary={area && summarizeArea(area)}
        error={error}
        onRetry={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
