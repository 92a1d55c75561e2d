import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { EditorAccount } from '../../../api/generated/endpoints';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';

interface AccountBadgesProps {
  account: EditorAccount;
  style?: StyleProp<ViewStyle>;
}

export default function AccountBadges({ account, style }: AccountBadgesProps) {
  const { t } = useTranslation();
  const { isEditor, suspendedAt, hiddenAt } = account;
  if (!isEditor && !suspendedAt && !hiddenAt) return null;
  return (
    <Row wraps style={style}>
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
