import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export default function StepHeading({ icon, title, message }: StepHeadingProps) {
  // On a short phone, the tile would push the field under the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.heading}>
      {!isKeyboardVisible && <IconTile icon={icon} tone="amber" size={56} />}
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
