import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { colors } from '../../theme';

interface RequestButtonsProps {
  requester: UserSummary;
  acceptLabel: string;
  isBusy: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** Answers a friend request or a request to join, at the end of its row. */
export default function RequestButtons({
  requester,
  acceptLabel,
  isBusy,
  onAccept,
  onDecline,
}: RequestButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row gap={0}>
      <Button isCompact label={acceptLabel} isDisabled={isBusy} onPress={onAccept} />
      <IconButton
        icon="close"
        color={colors.secondary}
        label={t('community.friends.declineNamed', { name: requester.displayName })}
        isDisabled={isBusy}
        onPress={onDecline}
      />
    </Row>
  );
}
