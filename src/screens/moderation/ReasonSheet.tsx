import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FlagReason } from '../../api/generated/endpoints';
import { zFlagReason } from '../../api/generated/schemas/zod.gen';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';

interface ReasonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  initialReason?: FlagReason;
  onClose: (reason?: FlagReason) => void;
}

/** Asks why an item is reported, or why an editor hides it. */
export default function ReasonSheet({
  title,
  message,
  confirmLabel,
  initialReason,
  onClose,
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState(initialReason);
  const footer = (
    <Button
      label={confirmLabel}
      isDisabled={!selectedReason}
      onPress={() => onClose(selectedReason)}
    />
  );
  return (
    <Sheet title={title} onDismiss={onClose} footer={footer}>
      <Text>{message}</Text>
      <View role="radiogroup" aria-label={t('moderation.reasonLabel')}>
        {zFlagReason.options.map((reason) => {
          const isSelected = reason === selectedReason;
          const label = t(`moderation.reasons.${reason}`);
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => setSelectedReason(reason)}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? colors.accentText : colors.secondary}
              />
              <Text variant={isSelected ? 'cardTitle' : 'body'} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flex: 1 },
});
