import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { colors } from '../../../theme';
import { formatDistance, joinDetails } from '../../../utils/format';
import type { RouteView } from '../../routes/pendingRoutes';
import { getRouteTitle } from '../../routes/routeLabels';

interface StartPanelProps {
  route: RouteView | undefined;
  onStart: () => void;
}

export default function StartPanel({ route, onStart }: StartPanelProps) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Text
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.2}
          color={colors.onDark}
          isCentered
        >
          {t('trips.recorder.ready')}
        </Text>
        {route && (
          <Text
            variant="cardTitle"
            maxFontSizeMultiplier={1.2}
            color={colors.accent}
            numberOfLines={2}
            isCentered
          >
            {joinDetails(formatDistance(route.distanceKm), getRouteTitle(route))}
          </Text>
        )}
        <Text
          variant="metadata"
          maxFontSizeMultiplier={1.2}
          color={colors.secondaryOnDark}
          isCentered
        >
          {t('trips.recorder.readyHint')}
        </Text>
      </View>
      <Button icon="play" label={t('trips.recorder.start')} onPress={onStart} />
    </>
  );
}
