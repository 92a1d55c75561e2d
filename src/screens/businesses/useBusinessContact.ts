import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlays/ToastHost';
import { useDevice } from '../../hooks/useRuntime';
import { spellPhone } from '../../utils/phones';
import { buildWhatsAppUrl, getDialableNumber } from './businessPhones';

export function useBusinessContact(phone: string) {
  const { t } = useTranslation();
  const { links, share } = useDevice();
  const toast = useToast();
  const reportFailure = (isOpened: boolean) => {
    if (!isOpened) toast.show(t('businesses.detail.openFailed'), 'error');
  };
  return {
    dialNumber: () => links.dial(getDialableNumber(phone)).then(reportFailure),
    openWhatsApp: () => links.openUrl(buildWhatsAppUrl(phone)).then(reportFailure),
    copyNumber: () =>
      share
        .copyText(spellPhone(phone))
        .then(() => toast.show(t('businesses.detail.copied')), toast.showError),
  };
}
