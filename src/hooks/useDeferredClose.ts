import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Goes back after the next render, in which a form can stop guarding its unsaved changes. */
export function useDeferredClose() {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);
  return { isClosing, closeScreen: () => setIsClosing(true) };
}
