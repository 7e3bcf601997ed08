import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { BLOCK_TYPE_NAMES, BLOCK_TYPES } from './block-types';
import { BlockEditor, type BlockContext } from './BlockEditor';
import {
  createBlock,
  isBlockEmpty,
  MAX_BLOCK_COUNT,
  type ArticleFormValues,
  type BlockType,
} from './article-form-schema';

/** The article's body: its blocks, and the controls that add, move, convert and remove them. */
export function BlockList(blockContext: BlockContext): ReactNode {
  const { getValues, setValue } = useFormContext<ArticleFormValues>();
  const { fields, insert, move, remove } = useFieldArray<ArticleFormValues, 'blocks'>({
    name: 'blocks',
  });
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const askConfirmation = useConfirmation();
  const isFull = fields.length >= MAX_BLOCK_COUNT;

  function insertBlock(index: number, type: BlockType): void {
    insert(index, createBlock(type), {
      shouldFocus: type !== 'image',
      focusName: `blocks.${index}.text`,
    });
  }

  async function removeBlock(index: number): Promise<void> {
    const block = getValues(`blocks.${index}`);
    const isConfirmed =
      isBlockEmpty(block) ||
      (await askConfirmation({
        title: 'Remove this block?',
        message:
          block.type === 'image'
            ? 'The photo and its caption will be lost.'
            : 'Its text will be lost.',
        confirmLabel: 'Remove',
      }));
    if (isConfirmed) remove(index);
  }

  function openMenu(index: number): void {
    Keyboard.dismiss();
    blockContext.onActivate(null);
    setMenuIndex(index);
  }

  function listMenuOptions(index: number): SheetOption[] {
    const currentType = getValues(`blocks.${index}.type`);
    const otherTypes =
      currentType === 'image'
        ? []
        : BLOCK_TYPE_NAMES.filter((type) => type !== currentType && type !== 'image');
    const insertedTypes: BlockType[] = isFull ? [] : ['paragraph', 'image'];
    return [
      ...insertedTypes.map((type) => ({
        label: `Add a ${BLOCK_TYPES[type].label.toLowerCase()} below`,
        icon: Plus,
        onPress: () => insertBlock(index + 1, type),
      })),
      ...otherTypes.map((type) => ({
        label: `Change to ${BLOCK_TYPES[type].label.toLowerCase()}`,
        icon: BLOCK_TYPES[type].icon,
        onPress: () => setValue(`blocks.${index}.type`, type),
      })),
      {
        label: 'Remove block',
        icon: Trash,
        isDestructive: true,
        onPress: () => removeBlock(index),
      },
    ];
  }

  return (
    <>
      <Section title="Story">
        {fields.map((field, index) => (
          <BlockEditor
            key={field.id}
            index={index}
            isLast={index === fields.length - 1}
            onMove={(targetIndex) => move(index, targetIndex)}
            onOpenMenu={() => openMenu(index)}
            {...blockContext}
          />
        ))}
      </Section>
      <Section title="Add a block">
        {isFull ? (
          <Notice message={`An article can have up to ${MAX_BLOCK_COUNT} blocks.`} />
        ) : (
          <View style={styles.palette}>
            {BLOCK_TYPE_NAMES.map((type) => (
              <Button
                key={type}
                label={BLOCK_TYPES[type].label}
                accessibilityLabel={`Add ${BLOCK_TYPES[type].label.toLowerCase()}`}
                icon={BLOCK_TYPES[type].icon}
                variant="secondary"
                isCompact
                style={styles.paletteButton}
                onPress={() => insertBlock(fields.length, type)}
              />
            ))}
          </View>
        )}
      </Section>
      {menuIndex !== null && (
        <OptionSheet
          title={BLOCK_TYPES[getValues(`blocks.${menuIndex}.type`)].label}
          isOpen
          options={listMenuOptions(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  paletteButton: { flexBasis: '40%', flexGrow: 1, justifyContent: 'flex-start' },
});
