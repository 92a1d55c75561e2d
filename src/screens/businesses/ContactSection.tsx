import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BusinessDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { formatPhone } from '../../utils/phones';
import { isStarNumber } from './businessPhones';
import { useBusinessContact } from './useBusinessContact';

export default function ContactSection({ business }: { business: BusinessDetail }) {
  const { t } = useTranslation();
  const { phone, hasMobilePhone, serviceArea } = business;
  const { copyNumber, dialNumber, openWhatsApp } = useBusinessContact(phone);
  const hasServiceArea = serviceArea !== '';
  return (
    <Section title={t('businesses.detail.contact')}>
      <View>
        <ListRow
          title={formatPhone(phone)}
          leading={<IconTile icon="call-outline" tone="amber" />}
          trailing={
            <IconButton
              icon="copy-outline"
              label={t('businesses.detail.copy')}
              onPress={copyNumber}
            />
          }
          onPress={dialNumber}
          hasDivider={hasMobilePhone || hasServiceArea}
        >
          {/* iOS does not dial a star number from a link. */}
          {isStarNumber(phone) && <Text variant="metadata">{t('businesses.detail.starHint')}</Text>}
        </ListRow>
        {hasMobilePhone && (
          <ListRow
            title={t('businesses.detail.whatsApp')}
            leading={<IconTile icon="logo-whatsapp" tone="green" />}
            onPress={openWhatsApp}
            hasDivider={hasServiceArea}
          />
        )}
        {hasServiceArea && (
          <ListRow
            title={t('businesses.form.serviceArea')}
            leading={<IconTile icon="location-outline" tone="blue" />}
            hasDivider={false}
          >
            <Text variant="metadata">{serviceArea}</Text>
          </ListRow>
        )}
      </View>
    </Section>
  );
}
