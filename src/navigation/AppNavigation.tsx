import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import OverlayHost from '../components/overlays/OverlayHost';
import { useDirection } from '../hooks/useDirection';
import { useAppSelector } from '../stores/hooks';
import { colors } from '../theme';
import { navigationRef } from './navigationRef';
import RootNavigator from './RootNavigator';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export default function AppNavigation() {
  const direction = useDirection();
  const isSessionRestored = useAppSelector((state) => state.session.isRestored);
  const [isReady, setIsReady] = useState(false);
  if (!isSessionRestored) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <RootNavigator isReady={isReady} />
      </OverlayHost>
    </NavigationContainer>
  );
}
