import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { listChatRequests } from '@/repositories/companion';
import { usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { ChatComposer } from '../components/ChatComposer';
import { ChatIntroduction } from '../components/ChatIntroduction';
import { ChatList } from '../components/ChatList';
import { useReplyAnnouncement } from '../hooks/useReplyAnnouncement';

export function CompanionScreen(): ReactElement {
  const navigation = useNavigation();
  const query = usePagedLocalQuery({
    queryKey: ['chatRequests'],
    topics: ['companionRequest'],
    load: listChatRequests,
  });
  useReplyAnnouncement(query.data?.[0]);

  return (
    <Screen>
      <StackHeader
        title="Companion"
        subtitle="Asks before making changes"
        actions={
          <>
            <IconButton
              icon="clock"
              label="Retrospectives"
              onPress={() => navigation.navigate('Retrospectives')}
            />
            <IconButton
              icon="sliders"
              label="Companion settings"
              onPress={() => navigation.navigate('CompanionSettings')}
            />
          </>
        }
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <QueryView query={query}>
            {(requests) =>
              requests.length === 0 ? (
                <ChatIntroduction />
              ) : (
                <ChatList requests={requests} onStartReached={query.loadNextPage} />
              )
            }
          </QueryView>
        </View>
        <ChatComposer />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
