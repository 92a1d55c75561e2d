import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDebounce } from 'use-debounce';

import { colors, radii } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** `query` is the debounced text for the API, or undefined while it is blank. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { text, setText, query: (text && debouncedText) || undefined };
}

export default function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      frameStyle={[styles.frame, style]}
      leading={<Icon name="search-outline" size={20} color={colors.accentText} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color={colors.secondary}
            label={t('common.actions.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingEnd: 2, borderRadius: radii.round },
});
