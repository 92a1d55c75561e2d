import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessDetail } from '../../api/generated/endpoints';
import Notice from '../../components/Notice';
import { useServerAction } from '../../hooks/useServerAction';

export default function ClaimNotice({ business }: { business: BusinessDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isBusy } = useServerAction();
  const { id: businessId, claimStatus, isClaimable, isMine } = business;
  if (!isClaimable) return null;

  const withdrawClaim = () => {
    if (isBusy) return;
    const successMessage = t('businesses.claim.withdrawn');
    void runAction('withdrawBusinessClaim', { businessId }, { successMessage });
  };

  if (claimStatus === 'pending') {
    return (
      <Notice
        tone="blue"
        icon="hourglass-outline"
        title={t('businesses.claim.pendingTitle')}
        message={t('businesses.claim.pendingMessage')}
        action={{ label: t('businesses.claim.withdraw'), onPress: withdrawClaim }}
      />
    );
  }
  const kind = isMine ? 'verification' : 'ownership';
  const textKey = claimStatus === 'rejected' ? 'rejected' : kind;
  return (
    <Notice
      icon={claimStatus === 'rejected' ? 'close-circle-outline' : 'shield-checkmark-outline'}
      title={t(`businesses.claim.${textKey}.title`)}
      message={t(`businesses.claim.${textKey}.message`)}
      action={{
        label: t(`businesses.claim.${kind}.action`),
        onPress: () => navigation.navigate('ClaimBusiness', { businessId }),
      }}
    />
  );
}
