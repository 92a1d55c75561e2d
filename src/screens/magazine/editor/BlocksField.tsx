import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { zArticleBlockKind } from '../../../api/generated/schemas/zod.gen';
import Chip from '../../../components/Chip';
import Field from '../../../components/form/Field';
import { useToast } from '../../../components/overlays/ToastHost';
import { useActionMenu } from '../../../components/overlays/useActionMenu';
import { useConfirm } from '../../../components/overlays/useConfirm';
import Row from '../../../components/Row';
import { useMediaPicker } from '../../../media/useMediaPicker';
import { colors } from '../../../theme';
import { createBlock } from './articleValues';
import type { ArticleOutput, ArticleValues, Block } from './articleValues';
import BlockCard, { BLOCK_ICONS } from './BlockCard';

interface BlocksFieldProps {
  control: Control<ArticleValues, unknown, ArticleOutput>;
}

export default function BlocksField({ control }: BlocksFieldProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const { pickMedia, isPreparing } = useMediaPicker({ maxCount: 1 });
  // Not `useFieldArray`: it reports a change on mount, which would store a draft of no edits.
  const { field, formState } = useController({ control, name: 'blocks' });
  const blocks = field.value;
  const errors = formState.errors.blocks;
  // The editor can keep typing while a photo is compressed.
  const latestBlocks = useRef(blocks);
  latestBlocks.current = blocks;
  const [addedKey, setAddedKey] = useState<string>();

  const handleAdd = async (kind: Block['kind']) => {
    if (kind !== 'image') {
      const block = createBlock(kind);
      setAddedKey(block.key);
      return field.onChange([...blocks, block]);
    }
    const { urls, problem } = await pickMedia('gallery');
    if (problem) toast.show(problem, 'error');
    if (urls[0]) field.onChange([...latestBlocks.current, createBlock(kind, urls[0])]);
  };

  const handleMenu = (block: Block, index: number) => {
    const listOthers = () => latestBlocks.current.filter(({ key }) => key !== block.key);
    const moveBlock = (newIndex: number) => {
      const reordered = listOthers();
      reordered.splice(newIndex, 0, block);
      field.onChange(reordered);
    };
    const removeBlock = async () => {
      const isConfirmed =
        !block.text ||
        (await confirm({
          title: t('magazine.editor.removeTitle'),
          message: t('common.form.leaveMessage'),
          confirmLabel: t('common.actions.delete'),
          isDestructive: true,
        }));
      if (isConfirmed) field.onChange(listOthers());
    };
    return showMenu(t(`magazine.blocks.${block.kind}`), [
      index > 0 && {
        label: t('magazine.editor.moveUp'),
        icon: 'arrow-up',
        onPress: () => moveBlock(index - 1),
      },
      index < blocks.length - 1 && {
        label: t('magazine.editor.moveDown'),
        icon: 'arrow-down',
        onPress: () => moveBlock(index + 1),
      },
      {
        label: t('common.actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: removeBlock,
      },
    ]);
  };

  return (
    <>
      {blocks.map((block, index) => (
        <BlockCard
          key={block.key}
          block={block}
          position={index + 1}
          error={errors?.[index]?.text?.message}
          autoFocus={block.key === addedKey}
          onChangeText={(text) =>
            field.onChange(blocks.map((other) => (other === block ? { ...block, text } : other)))
          }
          onMenuPress={() => handleMenu(block, index)}
        />
      ))}
      {isPreparing && <ActivityIndicator color={colors.accentText} />}
      <Field label={t('magazine.editor.addBlock')} error={errors?.message}>
        <Row wraps>
          {zArticleBlockKind.options.map((kind) => (
            <Chip
              key={kind}
              icon={BLOCK_ICONS[kind]}
              label={t(`magazine.blocks.${kind}`)}
              onPress={() => handleAdd(kind)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
