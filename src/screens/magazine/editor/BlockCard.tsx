import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Field, { FieldError } from '../../../components/form/Field';
import IconButton from '../../../components/IconButton';
import Input from '../../../components/Input';
import Metadata from '../../../components/Metadata';
import { useToast } from '../../../components/overlays/ToastHost';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { fonts, radii, sizes, spacing } from '../../../theme';
import type { Block } from './articleValues';
import { insertLink, parseLink, toggleBold } from './formatting';
import type { Selection } from './formatting';

export const BLOCK_ICONS = {
  paragraph: 'reorder-four-outline',
  heading: 'text-outline',
  list: 'list-outline',
  quote: 'chatbox-ellipses-outline',
  image: 'image-outline',
} as const;

function LinkEntry({ onSubmit }: { onSubmit: (url: string) => void }) {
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
          frameStyle={styles.fill}
        />
        <Button isCompact label={t('magazine.editor.addLink')} onPress={handleSubmit} />
      </Row>
    </Field>
  );
}

interface BlockCardProps {
  block: Block;
  position: number;
  error: string | undefined;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onMenuPress: () => void;
}

export default function BlockCard(props: BlockCardProps) {
  const { block, position, error, autoFocus, onChangeText, onMenuPress } = props;
  const { kind, text } = block;
  const { t } = useTranslation();
  const toast = useToast();
  const selection = useRef<Selection | null>(null);
  const [isLinking, setIsLinking] = useState(false);
  const label = t(`magazine.blocks.${kind}`);
  const isSingleLine = kind === 'heading' || kind === 'image';

  const getSelection = () => selection.current ?? { start: text.length, end: text.length };
  const applyFormatting = (formatted: string) => {
    // The old offsets no longer match the text, and the input may report no new ones.
    selection.current = null;
    onChangeText(formatted);
  };
  const handleBold = () => {
    const formatted = toggleBold(text, getSelection());
    if (formatted === text) toast.show(t('magazine.editor.selectText'), 'error');
    else applyFormatting(formatted);
  };
  const handleLink = (url: string) => {
    applyFormatting(insertLink(text, getSelection(), url));
    setIsLinking(false);
  };

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.toolbar}>
        <View style={styles.fill}>
          <Metadata icon={BLOCK_ICONS[kind]} label={label} />
        </View>
        {kind !== 'heading' && (
          <>
            <Touchable
              aria-label={t('magazine.editor.bold')}
              onPress={handleBold}
              style={styles.bold}
            >
              <Text variant="header">B</Text>
            </Touchable>
            <IconButton
              icon={isLinking ? 'close' : 'link-outline'}
              label={t(isLinking ? 'common.actions.cancel' : 'magazine.editor.link')}
              onPress={() => setIsLinking(!isLinking)}
            />
          </>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('magazine.editor.blockActions', { position })}
          onPress={onMenuPress}
        />
      </Row>
      {isLinking && <LinkEntry onSubmit={handleLink} />}
      {!!block.imageUrl && <Photo url={block.imageUrl} size="original" style={styles.photo} />}
      <Input
        aria-label={`${label} ${position}`}
        placeholder={t(`magazine.editor.placeholders.${kind}`)}
        value={text}
        onChangeText={onChangeText}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        hasError={!!error}
        autoFocus={autoFocus}
        multiline={!isSingleLine}
        style={[!isSingleLine && styles.multiline, kind === 'heading' && styles.heading]}
      />
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  toolbar: { marginEnd: -spacing.sm, marginBottom: -spacing.xs },
  fill: { flex: 1 },
  bold: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  photo: { height: 160, borderRadius: radii.thumbnail },
  multiline: { minHeight: 112 },
  heading: { fontFamily: fonts.extraBold },
});
