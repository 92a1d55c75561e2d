import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../Button';
import FormScreen from '../form/FormScreen';
import SwitchField from '../form/SwitchField';
import type { AppForm } from '../form/useAppForm';
import IconButton from '../IconButton';
import Notice from '../Notice';
import { useToast } from '../overlays/ToastHost';
import { useConfirm } from '../overlays/useConfirm';
import { useConfirmedDeletion } from '../overlays/useConfirmedDeletion';
import Section from '../Section';
import type { PublicationValues } from './usePublicationForm';

interface PublicationFormScreenProps<Input extends PublicationValues, Output> {
  title: string;
  form: AppForm<Input, Output>;
  /** The item as the server holds it; undefined for a new one. */
  stored: { id: string; publishedAt: string | null } | undefined;
  onPreview: () => Promise<unknown>;
  onDelete: (id: string) => Promise<unknown>;
  /** More fields for the publishing section. */
  options?: ReactNode;
  children: ReactNode;
}

export default function PublicationFormScreen<Input extends PublicationValues, Output>({
  title,
  form,
  stored,
  onPreview,
  onDelete,
  options,
  children,
}: PublicationFormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmedDeletion();
  const toast = useToast();
  const publishedField = { control: form.control, name: 'isPublished' as FieldPath<Input> };
  const isPublished = useWatch(publishedField);

  const getSubmitLabel = () => {
    if (stored?.publishedAt) return t(isPublished ? 'common.actions.save' : 'publishing.unpublish');
    return t(isPublished ? 'publishing.publish' : 'publishing.saveDraft');
  };

  const handleDiscard = async () => {
    const isConfirmed = await confirm({
      title: t('publishing.discardTitle'),
      message: t('common.form.leaveMessage'),
      confirmLabel: t('publishing.discard'),
      cancelLabel: t('common.form.stay'),
      isDestructive: true,
    });
    if (isConfirmed) form.discardDraft();
  };

  const handleDelete = (id: string) =>
    confirmDeletion({
      title: t('publishing.deleteTitle'),
      message: t('publishing.deleteMessage'),
      onDelete: async () => {
        await onDelete(id);
        form.discardDraft();
        toast.show(t('publishing.deleted'));
        if (navigation.isFocused()) navigation.goBack();
      },
    });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={getSubmitLabel()}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('publishing.preview')}
          isDisabled={form.isSubmitting}
          onPress={() => onPreview().catch(toast.showError)}
        />
      }
    >
      {form.hasRestoredDraft && (
        <Notice
          icon="create-outline"
          title={t('publishing.restored')}
          message={t('publishing.restoredMessage')}
          action={{ label: t('publishing.discard'), onPress: handleDiscard }}
        />
      )}
      {children}
      <Section title={t('publishing.section')}>
        <SwitchField
          {...publishedField}
          label={t('publishing.isPublished')}
          hint={t('publishing.isPublishedHint')}
        />
        {options}
      </Section>
      {stored && (
        <Button
          variant="dangerLink"
          icon="trash-outline"
          label={t('common.actions.delete')}
          onPress={() => handleDelete(stored.id)}
        />
      )}
    </FormScreen>
  );
}
