import { useTranslation } from 'react-i18next';

import type { ProposalStatus } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';

const STATUS_TONES = { open: 'amber', cancelled: 'red', ended: 'slate' } as const;

export default function ProposalBadge({ status }: { status: ProposalStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`chat.proposal.statuses.${status}`)} />;
}
