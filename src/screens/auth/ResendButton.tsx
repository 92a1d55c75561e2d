import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation } from '../../api/generated/endpoints';
import type { CodeRequest } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import { useToast } from '../../components/overlays/ToastHost';
import Text from '../../components/Text';
import { useClock } from '../../hooks/useClock';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  codeRequest: CodeRequest;
  onResent: () => void;
}

/** The countdown follows the clock, because timers stop while the rider is in their mail app. */
export default function ResendButton({ codeRequest, onResent }: ResendButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedS = Math.floor(Math.max(0, useClock() - sentAtMs) / 1000);

  const handleResend = async () => {
    try {
      await requestCode({ codeRequest }).unwrap();
      setSentAtMs(Date.now());
      toast.show(t('auth.code.resent'));
      onResent();
    } catch (cause) {
      toast.showError(cause);
    }
  };

  if (elapsedS < RESEND_DELAY_S) {
    return (
      <Text variant="metadata" isCentered>
        {t('auth.code.resendIn', { seconds: String(RESEND_DELAY_S - elapsedS) })}
      </Text>
    );
  }
  return (
    <Button
      isCompact
      variant="link"
      label={t('auth.code.resend')}
      isBusy={isLoading}
      onPress={handleResend}
    />
  );
}
