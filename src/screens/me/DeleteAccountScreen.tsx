import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import type { IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useAppSelector } from '../../stores/hooks';
import { colors, spacing } from '../../theme';
import type { Tone } from '../../theme';
import ExportRow from './ExportRow';
import { useDeleteAccount } from './useDeleteAccount';

const DELETED_ITEMS = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'stable', icon: 'horse' },
  { name: 'rides', icon: 'navigate-outline' },
  { name: 'listings', icon: 'pricetag-outline' },
  { name: 'safety', icon: 'call-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
] as const;

const KEPT_ITEMS = [
  { name: 'routes', icon: 'map-outline' },
  { name: 'messages', icon: 'chatbubbles-outline' },
  { name: 'reports', icon: 'warning-outline' },
  { name: 'groups', icon: 'people-outline' },
] as const;

function Consequence({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }) {
  return (
    <Row gap={spacing.md}>
      <IconTile icon={icon} tone={tone} size={32} />
      <Text style={styles.consequence}>{text}</Text>
    </Row>
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { deleteAccount, isDeleting } = useDeleteAccount();
  const isSuspended = useAppSelector(({ session }) => session.isSuspended);
  return (
    <Screen title={t('account.deletion.title')} background={colors.card}>
      <ScrollContent>
        <Notice
          icon="alert-circle-outline"
          title={t('account.deletion.warningTitle')}
          message={t(`account.deletion.${isSuspended ? 'suspendedMessage' : 'warningMessage'}`)}
        />
        <Section title={t('account.deletion.deletedTitle')}>
          {DELETED_ITEMS.map(({ name, icon }) => (
            <Consequence
              key={name}
              icon={icon}
              tone="red"
              text={t(`account.deletion.deleted.${name}`)}
            />
          ))}
        </Section>
        <Section title={t('account.deletion.keptTitle')}>
          {KEPT_ITEMS.map(({ name, icon }) => (
            <Consequence
              key={name}
              icon={icon}
              tone="slate"
              text={t(`account.deletion.kept.${name}`)}
            />
          ))}
        </Section>
        <Section title={t('account.deletion.beforeTitle')}>
          <ExportRow />
        </Section>
        <Button
          label={t('account.deletion.action')}
          variant="danger"
          icon="trash-outline"
          isBusy={isDeleting}
          onPress={deleteAccount}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequence: { flex: 1 },
});
