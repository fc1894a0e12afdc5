import { formatCount } from '@dayleaf/core';
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TransferItem, TransferPreview } from '@/repositories/transferPreview';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { ExplanationLine } from './ExplanationLine';

/** A string is the heading of the items after it. */
type PreviewEntry = string | TransferItem;

interface TransferPreviewListProps {
  preview: TransferPreview;
  recipientEmail: string;
  isPublic: boolean;
}

function listSectionEntries(heading: string, items: TransferItem[]): PreviewEntry[] {
  return items.length === 0 ? [] : [`${heading} · ${items.length}`, ...items];
}

function PreviewRow({ entry }: { entry: PreviewEntry }): ReactElement {
  if (typeof entry === 'string') return <SectionLabel label={entry} />;
  const { label, icon, color } = ITEM_TYPE_APPEARANCE[entry.type];
  return <ListRow title={entry.title} value={label} leading={<Icon name={icon} color={color} />} />;
}

function Consequences({
  preview: { sheetCount, trashedSheetCount, copiedItems },
  recipientEmail,
  isPublic,
}: TransferPreviewListProps): ReactElement {
  return (
    <View style={styles.consequences}>
      <Text>
        When <Text variant="bodyStrong">{recipientEmail}</Text> accepts, this project leaves your
        notebook, with its {formatCount(sheetCount, 'sheet')}, notes, photos and drawings.
      </Text>
      {copiedItems.length > 0 && (
        <ExplanationLine
          icon="copy"
          text="To-dos that are only in this project go with it. You each get a copy of the other items."
        />
      )}
      <ExplanationLine
        icon="shield"
        text="They don't get routine history, links to your other items or anything in Trash."
      />
      {trashedSheetCount > 0 && (
        <ExplanationLine
          icon="trash-2"
          text={`Its ${formatCount(trashedSheetCount, 'sheet')} in Trash will be deleted for good.`}
        />
      )}
      {isPublic && <ExplanationLine icon="lock" text="Its public link will stop working." />}
    </View>
  );
}

export function TransferPreviewList(props: TransferPreviewListProps): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      data={[
        ...listSectionEntries('Goes to them', props.preview.movedItems),
        ...listSectionEntries('Copied, and stays with you', props.preview.copiedItems),
      ]}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      renderItem={({ item }) => <PreviewRow entry={item} />}
      renderScrollComponent={renderScrollComponent}
      maintainVisibleContentPosition={{ disabled: true }}
      // The list holds no control, so it takes the focus itself for scrolling with a keyboard.
      tabIndex={0}
      ListHeaderComponent={<Consequences {...props} />}
    />
  );
}

const styles = StyleSheet.create({ consequences: { gap: Spacing.sm, paddingHorizontal: GUTTER } });
