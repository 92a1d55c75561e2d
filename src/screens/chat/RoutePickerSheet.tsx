import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useListRoutesQuery } from '../../api/generated/endpoints';
import type { RouteSummary } from '../../api/generated/endpoints';
import ErrorState from '../../components/ErrorState';
import Sheet from '../../components/overlays/Sheet';
import SearchField, { useSearchText } from '../../components/SearchField';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import RouteRow from '../routes/RouteRow';

/** The space above the sheet, its title, the search field and the bottom inset. */
const HEIGHT_AROUND_RESULTS = 300;

export default function RoutePickerSheet({ onClose }: { onClose(route?: RouteSummary): void }) {
  const { t } = useTranslation();
  const { text, setText, query } = useSearchText();
  const { currentData, error, refetch } = useListRoutesQuery({ q: query });
  const items = currentData?.items;
  // Keeps the sheet from jumping while the user types.
  const minHeight = useWindowDimensions().height - HEIGHT_AROUND_RESULTS;

  const renderResults = () => {
    if (!items) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} isIllustrated={false} />
      ) : (
        <Skeleton shape="rows" />
      );
    }
    if (items.length === 0) return <Text isCentered>{t('chat.form.noRoutes')}</Text>;
    return items.map((route) => (
      <RouteRow key={route.id} route={route} trailing={null} onPress={() => onClose(route)} />
    ));
  };

  return (
    <Sheet title={t('chat.form.chooseRoute')} onDismiss={() => onClose()}>
      <SearchField value={text} onChange={setText} placeholder={t('chat.form.searchRoutes')} />
      <View style={{ minHeight }}>{renderResults()}</View>
      {!!currentData?.nextCursor && (
        <Text variant="metadata" isCentered>
          {t('chat.form.moreRoutes')}
        </Text>
      )}
    </Sheet>
  );
}
