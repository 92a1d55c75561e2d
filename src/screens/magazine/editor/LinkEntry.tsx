import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Field from '../../../components/form/Field';
import Input from '../../../components/Input';
import Row from '../../../components/Row';
import { parseLink } from './formatting';

export default function LinkEntry({ onSubmit }: { onSubmit: (url: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const handleSubmit = () => {
    const url = parseLink(text);
    if (url) onSubmit(url);
    else setError(t('magazine.editor.invalidLink'));
  };
  return (
    <Field label={t('magazine.editor.linkAddress')} error={error}>
      <Row>
        <Input
          aria-label={t('magazine.editor.linkAddress')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          hasError={!!error}
          isLtr
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          frameStyle={styles.input}
        />
        <Button isCompact label={t('magazine.editor.addLink')} onPress={handleSubmit} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
