import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useIsSafetyCollapsed } from './hooks';
import { useSafetySheet } from './useSafetySheet';

/** Replaces the recorder's SafetyButton while that is collapsed. */
export default function SafetyShortcut() {
  const { t } = useTranslation();
  const openSheet = useSafetySheet();
  if (!useIsSafetyCollapsed()) return null;
  return (
    <IconButton
      isFloating
      isLarge
      icon="shield-outline"
      label={`${t('companion.title')}: ${t('companion.hint')}`}
      onPress={openSheet}
    />
  );
}
