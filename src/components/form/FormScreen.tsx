import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../Button';
import { useConfirm } from '../overlays/useConfirm';
import Screen from '../Screen';
import type { ScreenProps } from '../Screen';
import ScrollContent from '../ScrollContent';
import { FieldError } from './Field';
import type { FormStatus } from './useAppForm';
import { InvalidFieldsContext, useScrollToError } from './useScrollToError';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: FormStatus;
  submitLabel?: string;
}

/** A scrolling form with a sticky submit button. It asks before unsaved values are lost. */
export default function FormScreen({ form, submitLabel, children, ...props }: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { scrollRef, originRef, invalidFields } = useScrollToError(form.submitCount);

  usePreventRemove(form.hasUnsavedChanges, async ({ data }) => {
    const isLeaving = await confirm({
      title: t('common.form.leaveTitle'),
      message: t('common.form.leaveMessage'),
      confirmLabel: t('common.form.leave'),
      cancelLabel: t('common.form.stay'),
      isDestructive: true,
    });
    if (isLeaving) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      <FieldError message={form.errorMessage} />
      <Button
        label={submitLabel ?? t('common.actions.save')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen {...props} footer={footer}>
      <ScrollContent ref={scrollRef}>
        <View ref={originRef} collapsable={false} style={styles.origin} />
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0 } });
