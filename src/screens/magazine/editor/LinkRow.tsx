import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import { isolateLtr } from '../../../utils/format';

interface LinkRowProps {
  label: string;
  url: string;
  onRemove: () => void;
}

/** The address of a link in a block, whose text shows only the label. */
export default function LinkRow({ label, url, onRemove }: LinkRowProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Icon name="link-outline" size={16} color={colors.accentText} />
      <Text variant="metadata" numberOfLines={2} style={styles.url}>
        {isolateLtr(url.replace(/^https:\/\//, ''))}
      </Text>
      <IconButton
        icon="close-circle"
        color={colors.secondary}
        label={t('magazine.editor.removeLink', { label })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -spacing.sm, marginVertical: -spacing.xs },
  url: { flex: 1 },
});
