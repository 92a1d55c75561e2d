import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme';

/** The keyboard is open throughout sign-in, so a distress button above it would cover the field. */
export function useStepScreenProps() {
  const { t } = useTranslation();
  return { title: t('auth.title'), background: colors.card, distressTop: useSafeAreaInsets().top };
}
