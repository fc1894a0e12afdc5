import { MAX_COMPANION_INPUT_LENGTH } from '@dayleaf/core';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/shared/components/Banner';
import { IconButton } from '@/shared/components/IconButton';
import { TextInput } from '@/shared/components/TextField';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { formatNumber } from '@/shared/utils/formatNumber';
import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { AttachButton } from './AttachButton';
import { AttachmentTile } from './AttachmentTile';

interface ComposerProps {
  /** The feather at the start of the input. */
  leading: ReactNode;
  showsOfflineNotice: boolean;
  onSend(): void;
}

function describeExcessLength(length: number): string {
  return `A message can have up to ${formatNumber(MAX_COMPANION_INPUT_LENGTH)} characters. This one has ${formatNumber(length)}.`;
}

export function Composer({ leading, showsOfflineNotice, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const picker = useAttachmentPicker();
  const { draft, updateDraft } = useMessageDraft();
  const { text, attachments } = draft;
  const textLength = text.trim().length;
  const isTooLong = textLength > MAX_COMPANION_INPUT_LENGTH;

  return (
    <View style={styles.composer}>
      {showsOfflineNotice && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message="You're offline. What you type stays here."
          style={styles.banner}
        />
      )}
      {isTooLong && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={describeExcessLength(textLength)}
          style={styles.banner}
        />
      )}
      {attachments.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.attachments}
        >
          {attachments.map((attachment) => (
            <AttachmentTile
              key={attachment.attachmentId}
              {...attachment}
              onRemove={() =>
                updateDraft({ attachments: attachments.filter((other) => other !== attachment) })
              }
            />
          ))}
        </ScrollView>
      )}
      <View style={styles.bar}>
        {leading}
        <TextInput
          label="Ask the companion"
          placeholder="Ask or plan anything…"
          value={text}
          multiline
          enterKeyHint="send"
          blurOnSubmit
          onChangeText={(newText) => updateDraft({ text: newText })}
          onSubmitEditing={() => onSend()}
          style={styles.input}
        />
        <AttachButton picker={picker} attachmentCount={attachments.length} />
        {(textLength > 0 || attachments.length > 0) && (
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="primary"
            isDisabled={isTooLong || picker.isPicking}
            onPress={onSend}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: Spacing.sm, paddingBottom: 10, pointerEvents: 'box-none' },
  banner: { marginHorizontal: Spacing.md },
  attachments: { gap: Spacing.sm, paddingHorizontal: Spacing.md },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: Spacing.md,
    padding: Spacing.xs,
    borderRadius: Radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.card,
  },
  input: {
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: Spacing.sm,
    paddingTop: 11,
    paddingBottom: 11,
  },
}));
