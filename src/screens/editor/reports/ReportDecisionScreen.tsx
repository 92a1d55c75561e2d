import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api, useSetReportStatusMutation } from '../../../api/generated/endpoints';
import { zReportStatusUpdate } from '../../../api/generated/schemas/zod.gen';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import Notice from '../../../components/Notice';
import { useToast } from '../../../components/overlays/ToastHost';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../stores/hooks';

const noteSchema = zReportStatusUpdate.shape.note.unwrap().unwrap();
const schema = z.object({ note: noteSchema });

/** Confirms a change of a report's status, with a note for the reporter. */
export default function ReportDecisionScreen({
  route,
  navigation,
}: RootScreenProps<'ReportDecision'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [setStatus] = useSetReportStatusMutation();
  const { reportId, status } = route.params;

  const form = useAppForm({
    schema,
    defaultValues: { note: '' },
    onSubmit: async ({ note }) => {
      await setStatus({ reportId, reportStatusUpdate: { status, note } }).unwrap();
      dispatch(api.util.invalidateTags(['hazards']));
      toast.show(t(`editor.reports.${status}.done`));
      if (navigation.isFocused()) navigation.popTo('EditorReports');
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`editor.reports.${status}.action`)}
      submitLabel={t('editor.reports.confirm')}
    >
      <Notice
        tone={status === 'forwarded' ? 'blue' : 'amber'}
        title={t(`editor.reports.${status}.title`)}
        message={t(`editor.reports.${status}.message`)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('editor.reports.note')}
        hint={t('editor.reports.noteHint')}
        counterLimit={noteSchema.maxLength}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
