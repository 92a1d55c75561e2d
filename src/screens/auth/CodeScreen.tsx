import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import { FieldError } from '../../components/form/Field';
import { useToast } from '../../components/overlays/ToastHost';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { isolateLtr } from '../../utils/format';
import { spellPhone } from '../../utils/phones';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import StepHeading from './StepHeading';

const RESEND_DELAY_S = 30;

export default function CodeScreen({ route }: RootScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const toast = useToast();
  const { method, destination } = route.params;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendDelayS, setResendDelayS] = useState(RESEND_DELAY_S);
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();

  useEffect(() => {
    if (resendDelayS === 0) return;
    const timer = setTimeout(() => setResendDelayS(resendDelayS - 1), 1000);
    return () => clearTimeout(timer);
  }, [resendDelayS]);

  const submitCode = async (enteredCode: string) => {
    try {
      const codeVerification = { [method]: destination, code: enteredCode };
      await session.start(await verifyCode({ codeVerification }).unwrap());
    } catch (cause) {
      setErrorMessage(getErrorMessage(cause));
    }
  };

  const handleChange = (enteredCode: string) => {
    if (isVerifying || enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH) void submitCode(enteredCode);
  };

  const handleResend = async () => {
    try {
      await requestCode({ codeRequest: { [method]: destination } }).unwrap();
      handleChange('');
      setResendDelayS(RESEND_DELAY_S);
      toast.show(t('auth.code.resent'));
    } catch (cause) {
      toast.showError(cause);
    }
  };

  const footer = (
    <Button
      label={t('auth.code.submit')}
      isBusy={isVerifying}
      isDisabled={code.length < CODE_LENGTH}
      onPress={() => submitCode(code)}
    />
  );
  const shownDestination = isolateLtr(method === 'phone' ? spellPhone(destination) : destination);
  return (
    <Screen title={t('auth.title')} background={colors.card} footer={footer}>
      <ScrollContent>
        <StepHeading
          icon="shield-checkmark-outline"
          title={t('auth.code.heading')}
          message={t('auth.code.message', { destination: shownDestination })}
        />
        <View style={styles.code}>
          <CodeInput code={code} hasError={!!errorMessage} onChange={handleChange} />
          <FieldError message={errorMessage} />
        </View>
        {resendDelayS > 0 ? (
          <Text variant="metadata" isCentered>
            {t('auth.code.resendIn', { seconds: String(resendDelayS) })}
          </Text>
        ) : (
          <Button
            isCompact
            variant="link"
            label={t('auth.code.resend')}
            isBusy={isResending}
            onPress={handleResend}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { gap: spacing.sm },
});
