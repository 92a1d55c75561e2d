import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import { FieldError } from '../../../components/form/Field';
import IconButton from '../../../components/IconButton';
import Metadata from '../../../components/Metadata';
import { useToast } from '../../../components/overlays/ToastHost';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { radii, sizes, spacing } from '../../../theme';
import type { Block } from './articleValues';
import { insertLink, removeLink, toggleBold } from './formatting';
import LinkEntry from './LinkEntry';
import LinkRow from './LinkRow';
import { parseMarkup, serializeMarkup } from './markup';
import StyledInput from './StyledInput';
import { listRuns } from './styledText';
import type { Selection, StyledText } from './styledText';

export const BLOCK_ICONS = {
  paragraph: 'reorder-four-outline',
  heading: 'text-outline',
  list: 'list-outline',
  quote: 'chatbox-ellipses-outline',
  image: 'image-outline',
} as const;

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
  const { kind } = block;
  const { t } = useTranslation();
  const toast = useToast();
  const selection = useRef<Selection | null>(null);
  const [isLinking, setIsLinking] = useState(false);
  const label = t(`magazine.blocks.${kind}`);
  const styledText = useMemo(() => parseMarkup(block.text), [block.text]);

  const getSelection = () =>
    selection.current ?? { start: styledText.length, end: styledText.length };
  const handleChange = (changedText: StyledText) => onChangeText(serializeMarkup(changedText));
  const applyFormatting = (formattedText: StyledText) => {
    handleChange(formattedText);
    // The input shows formatting only without the focus.
    Keyboard.dismiss();
  };
  const handleBold = () => {
    const formattedText = toggleBold(styledText, getSelection());
    if (formattedText) applyFormatting(formattedText);
    else toast.show(t('magazine.editor.selectText'), 'error');
  };
  const handleLink = (url: string) => {
    applyFormatting(insertLink(styledText, getSelection(), url));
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
      {!!block.imageUrl && <Photo url={block.imageUrl} style={styles.photo} />}
      <StyledInput
        aria-label={`${label} ${position}`}
        placeholder={t(`magazine.editor.placeholders.${kind}`)}
        value={styledText}
        onChange={handleChange}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        hasError={!!error}
        autoFocus={autoFocus}
        isHeading={kind === 'heading'}
        isSingleLine={kind === 'heading' || kind === 'image'}
      />
      <FieldError message={error} />
      {listRuns(styledText, ['url']).map(
        (run) =>
          run.url !== null && (
            <LinkRow
              key={run.start}
              label={run.text}
              url={run.url}
              onRemove={() => handleChange(removeLink(styledText, run))}
            />
          ),
      )}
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
});
