import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findChatRequest, type ChatRequest } from '@/repositories/companion';
import type { Database } from '@/repositories/database';
import { getPreference, savePreference } from '@/repositories/preferences';
import { isCardResolved } from '@/services/companion/proposals';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { IconButton } from '@/shared/components/IconButton';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { useMessageSender } from '../hooks/useMessageSender';
import { Composer } from './Composer';
import { ReplyPanel } from './ReplyPanel';

const HOME_REQUEST_KEY = 'homeCompanionRequestId';

function saveHomeRequestId(database: Database, requestId: string | null): Promise<void> {
  return savePreference(database, HOME_REQUEST_KEY, requestId, 'companionRequest');
}

/** Returns the last request sent from Home, until it is closed or all its cards are resolved. */
async function findHomeRequest(database: Database): Promise<ChatRequest | null> {
  const requestId = await getPreference<string>(database, HOME_REQUEST_KEY);
  const request = requestId === null ? null : await findChatRequest(database, requestId);
  if (!request || request.resultCards.length === 0) return request;
  return request.resultCards.every(({ id }) => isCardResolved(request, id)) ? null : request;
}

/** Home's input, under the reply to what was last sent from it. */
export function HomeCompanion(): ReactElement {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { sendDraft, isBlockedOffline } = useMessageSender(saveHomeRequestId);
  const { data: request } = useLocalQuery({
    queryKey: [HOME_REQUEST_KEY],
    topics: ['companionRequest'],
    load: findHomeRequest,
  });
  const closeReply = (): void => void runCommand((database) => saveHomeRequestId(database, null));
  useBackButton(useIsFocused() && Boolean(request), closeReply);

  return (
    <>
      {request && <ReplyPanel key={request.id} request={request} onClose={closeReply} />}
      <Composer
        leading={
          <IconButton
            icon="feather"
            label="Open the companion"
            variant="tinted"
            onPress={() => navigation.navigate('Companion')}
          />
        }
        showsOfflineNotice={isBlockedOffline}
        onSend={sendDraft}
      />
    </>
  );
}
