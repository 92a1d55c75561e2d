import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVerifyCodeMutation } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import { FieldError } from '../../components/form/Field';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { isolateLtr } from '../../utils/format';
import { spellPhone } from '../../utils/phones';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import ResendButton from './ResendButton';
import StepHeading from './StepHeading';
import { useStepScreenProps } from './useStepScreenProps';

export default function CodeScreen({ route }: RootScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const screenProps = useStepScreenProps();
  const { method, destination } = route.params;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();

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
    <Screen {...screenProps} footer={footer}>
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
        <ResendButton codeRequest={{ [method]: destination }} onResent={() => handleChange('')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { gap: spacing.sm },
});
