import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { useMessageSender } from '../hooks/useMessageSender';
import { Composer } from './Composer';

const SUGGESTED_PROMPTS = [
  'Look back on this week',
  "What's due tomorrow?",
  'Anything overdue?',
  'What did I finish this week?',
  'What can you do?',
];

/** The Companion screen's input, under suggested prompts while it is empty. */
export function ChatComposer(): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { draft, updateDraft } = useMessageDraft();
  const { sendDraft } = useMessageSender();

  function sendPrompt(text: string): void {
    updateDraft({ text });
    void sendDraft();
  }

  return (
    <>
      {draft.text === '' && draft.attachments.length === 0 && !isOffline && (
        <ChipRow>
          {SUGGESTED_PROMPTS.map((prompt) => (
            <Chip key={prompt} label={prompt} onPress={() => sendPrompt(prompt)} />
          ))}
        </ChipRow>
      )}
      <Composer
        leading={
          <View style={styles.feather}>
            <Icon name="feather" color="accent" />
          </View>
        }
        showsOfflineNotice={isOffline}
        onSend={sendDraft}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  feather: {
    margin: 2,
    padding: 10,
    borderRadius: Radius.pill,
    backgroundColor: colors.accentBackground,
  },
}));
