import { useTranslation } from 'react-i18next';

import type { AuthorityContact } from '../../../api/generated/endpoints';
import Screen from '../../../components/Screen';
import { useServerAction } from '../../../hooks/useServerAction';
import type { RootScreenProps } from '../../../navigation/types';
import { colors } from '../../../theme';
import { getAuthorityName } from '../../hazards/presentation';
import AuthorityList from './AuthorityList';

export default function AssignAuthorityScreen({
  route,
  navigation,
}: RootScreenProps<'AssignAuthority'>) {
  const { t } = useTranslation();
  const { runAction, isBusy } = useServerAction();

  const handleSelect = (authority: AuthorityContact) => {
    if (isBusy) return;
    void runAction(
      'assignReportAuthority',
      { reportId: route.params.reportId, reportAuthorityUpdate: { code: authority.id } },
      {
        invalidates: ['hazards'],
        successMessage: t('editor.reports.assigned'),
        onSuccess: () => navigation.isFocused() && navigation.goBack(),
        confirmation: {
          title: getAuthorityName(authority),
          message: t(`editor.reports.${authority.hasAddress ? 'assignSends' : 'assignWaits'}`),
          confirmLabel: t('editor.reports.assign'),
        },
      },
    );
  };

  return (
    <Screen title={t('editor.reports.assign')} background={colors.card}>
      <AuthorityList onSelect={handleSelect} />
    </Screen>
  );
}
