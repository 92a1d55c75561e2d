import { useTranslation } from 'react-i18next';

import type { EditorAccount } from '../../../api/generated/endpoints';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';

export default function AccountBadges({ account }: { account: EditorAccount }) {
  const { t } = useTranslation();
  const { isEditor, suspendedAt, hiddenAt } = account;
  if (!isEditor && !suspendedAt && !hiddenAt) return null;
  return (
    <Row wraps>
      {suspendedAt && (
        <Badge tone="red" icon="lock-closed-outline" label={t('editor.accounts.suspended')} />
      )}
      {hiddenAt && (
        <Badge tone="amber" icon="eye-off-outline" label={t('editor.accounts.hidden')} />
      )}
      {isEditor && (
        <Badge tone="blue" icon="shield-checkmark-outline" label={t('editor.accounts.editor')} />
      )}
    </Row>
  );
}
