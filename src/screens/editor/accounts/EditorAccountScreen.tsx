import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetEditorAccountQuery } from '../../../api/generated/endpoints';
import type { EditorAccount } from '../../../api/generated/endpoints';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Metadata from '../../../components/Metadata';
import Notice from '../../../components/Notice';
import QueryScreen from '../../../components/QueryScreen';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Text from '../../../components/Text';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServerAction } from '../../../hooks/useServerAction';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import AccountBadges from './AccountBadges';

function AccountContent({ account }: { account: EditorAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isBusy } = useServerAction();
  const { id: userId, region, createdAt, suspendedAt, hiddenAt } = account;
  const isOwnAccount = useRuntime().session.accountId === userId;
  const name = account.displayName || t('editor.accounts.unnamed');
  const change = suspendedAt ? 'reinstate' : 'suspend';

  const handleChange = () =>
    runAction(
      'setAccountSuspension',
      { userId, suspensionUpdate: { isSuspended: !suspendedAt } },
      {
        invalidates: ['friends'],
        successMessage: t(`editor.accounts.${change}.done`),
        confirmation: {
          title: t(`editor.accounts.${change}.title`, { name }),
          message: t(`editor.accounts.${change}.message`),
          confirmLabel: t(`editor.accounts.${change}.confirm`),
          isDestructive: !suspendedAt,
        },
      },
    );

  const footer = !isOwnAccount && (
    <Button
      variant={suspendedAt ? 'primary' : 'danger'}
      icon={suspendedAt ? 'lock-open-outline' : 'lock-closed-outline'}
      label={t(`editor.accounts.${change}.action`)}
      isBusy={isBusy}
      onPress={handleChange}
    />
  );
  return (
    <Screen title={t('editor.accounts.detailTitle')} footer={footer}>
      <ScrollContent>
        <Card style={styles.card}>
          <Avatar user={account} size={88} />
          <Text variant="title" role="heading" isCentered>
            {name}
          </Text>
          <AccountBadges account={account} />
          {region && <Metadata icon="location-outline" label={t(`common.regions.${region}`)} />}
          <Metadata
            icon="calendar-outline"
            label={t('editor.accounts.joined', { date: formatDate(createdAt, 'dayMonthYear') })}
          />
          {region && !suspendedAt && !hiddenAt && (
            <Button
              isCompact
              variant="link"
              label={t('editor.accounts.openProfile')}
              onPress={() => navigation.navigate('RiderProfile', { userId })}
            />
          )}
        </Card>
        {suspendedAt && (
          <Notice
            tone="red"
            icon="lock-closed-outline"
            title={t('editor.accounts.suspendedSince', {
              date: formatDate(suspendedAt, 'dayMonthYear'),
            })}
            message={t('editor.accounts.suspend.message')}
          />
        )}
        {isOwnAccount && <Notice tone="blue" title={t('editor.errors.own_account')} />}
      </ScrollContent>
    </Screen>
  );
}

export default function EditorAccountScreen({ route }: RootScreenProps<'EditorAccount'>) {
  const { t } = useTranslation();
  const query = useGetEditorAccountQuery(route.params);
  return (
    <QueryScreen query={query} title={t('editor.accounts.detailTitle')}>
      {(account) => <AccountContent account={account} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.section },
});
