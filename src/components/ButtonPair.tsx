import { StyleSheet } from 'react-native';

import Button from './Button';
import Row from './Row';

interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonPairProps {
  primary: Action;
  secondary: Action;
  isDisabled?: boolean;
  isCompact?: boolean;
}

/** Two actions of equal width, side by side. */
export default function ButtonPair({ primary, secondary, ...props }: ButtonPairProps) {
  return (
    <Row>
      <Button {...primary} {...props} style={styles.button} />
      <Button {...secondary} {...props} variant="outline" style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignSelf: 'stretch' } });
