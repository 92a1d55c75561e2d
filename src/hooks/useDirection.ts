import { getDirection } from '../i18n';
import { useAppSelector } from '../stores/hooks';

export function useDirection(): 'rtl' | 'ltr' {
  return useAppSelector((state) => getDirection(state.preferences.language));
}
