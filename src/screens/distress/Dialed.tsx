import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { EMERGENCY_NUMBERS, TEXT_LINES } from '../../config/emergency';
import type { DialedState } from '../../distress/DistressFlow';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import { formatPhone } from '../../utils/phones';
import { useEmergencyContacts } from './hooks';
import PositionCard from './PositionCard';

interface Recipient {
  name: string;
  phone: string;
}

function RecipientList({ recipients }: { recipients: Recipient[] }) {
  const { t } = useTranslation();
  const { distress } = useRuntime();
  return (
    <Card style={styles.recipients}>
      {recipients.map(({ name, phone }, index) => (
        <ListRow
          key={index}
          leading={<Icon name="chatbubble-outline" />}
          title={t('distress.dialed.messageTo', { name })}
          subtitle={formatPhone(phone)}
          hasDivider={index < recipients.length - 1}
          onPress={() => void distress.openDraft([phone])}
        />
      ))}
    </Card>
  );
}

function PermissionBanner() {
  const { t } = useTranslation();
  const { device, distress } = useRuntime();
  const { permission } = useObservable(distress.locator);
  if (permission === null || permission === 'granted') return null;

  const handleAllow = async () => {
    await device.location.requestPermission();
    distress.locator.restartWatch();
  };
  // Settings has no location entry for an app that has never asked.
  const action =
    permission === 'undetermined'
      ? { label: t('distress.permission.allow'), onPress: handleAllow }
      : { label: t('common.actions.openSettings'), onPress: () => device.links.openSettings() };
  return (
    <Notice
      icon="location-outline"
      title={t(`distress.permission.${permission === 'approximate' ? 'approximate' : 'missing'}`)}
      message={t('distress.permission.banner')}
      action={action}
    />
  );
}

export function DialedHero({ state: { call } }: { state: DialedState }) {
  const { t } = useTranslation();
  const { distress } = useRuntime();
  return (
    <Row>
      <Text
        variant="title"
        role="heading"
        color={colors.onDark}
        maxFontSizeMultiplier={1.2}
        style={styles.fill}
      >
        {t('distress.dialed.title', { service: t(`distress.services.${call.number}`) })}
      </Text>
      <Button
        label={t('common.actions.close')}
        variant="outlineOnDark"
        isCompact
        onPress={distress.close}
      />
    </Row>
  );
}

export function DialedBody({ state }: { state: DialedState }) {
  const { t } = useTranslation();
  const { distress } = useRuntime();
  const { contacts } = useEmergencyContacts();
  const { number } = state.call;
  const textLines = TEXT_LINES.map(({ service, phone }) => ({
    name: t(`distress.dialed.textLines.${service}`),
    phone,
  }));

  return (
    <>
      {state.hasDialFailed && (
        <Notice
          tone="red"
          icon="call-outline"
          title={t('distress.dialed.cannotDial')}
          message={t('distress.dialed.cannotDialMessage', { number })}
        />
      )}
      {state.hasDraftFailed && (
        <Notice
          tone="red"
          icon="chatbubble-outline"
          title={t('distress.dialed.cannotMessage')}
          message={t('distress.dialed.cannotMessageMessage')}
        />
      )}
      <PositionCard />
      <PermissionBanner />
      <Button
        label={t(contacts.length > 0 ? 'distress.dialed.messageAll' : 'distress.dialed.messageTo', {
          name: number,
        })}
        icon="chatbubbles"
        onPress={() => void distress.openDraft()}
      />
      <Text variant="metadata" isCentered>
        {t('distress.dialed.draftOnly')}
      </Text>
      <View style={styles.sections}>
        <Section title={t('distress.dialed.cannotSpeak')}>
          <Text variant="metadata">{t('distress.dialed.textLinesHint', { number })}</Text>
          <RecipientList recipients={textLines} />
        </Section>
        {contacts.length > 0 && (
          <Section title={t('distress.dialed.oneRecipient')}>
            <RecipientList
              recipients={[...contacts, { name: t(`distress.services.${number}`), phone: number }]}
            />
          </Section>
        )}
        <Section title={t('distress.dialed.otherService')}>
          <Row wraps>
            {EMERGENCY_NUMBERS.filter((other) => other !== number).map((other) => (
              <Button
                key={other}
                label={`${t(`distress.services.${other}`)} ${other}`}
                icon="call-outline"
                variant="outline"
                style={styles.service}
                onPress={() => distress.dial(other)}
              />
            ))}
          </Row>
        </Section>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sections: { gap: spacing.section, marginTop: spacing.sm },
  recipients: { paddingVertical: spacing.xs },
  service: { flexGrow: 1 },
});
