import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findEntity } from '@/repositories/entities';
import { deleteEntity } from '@/services/commands/entities';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { Retrospective } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { Landscape } from '@/shared/components/Landscape';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { MAX_CONTENT_WIDTH, Radius, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { RetrospectiveContent } from '../components/RetrospectiveContent';
import { formatPeriod, formatPeriodLength } from '../utils/periods';

const COVER_HEIGHT = 224;

function Article({ retrospective }: { retrospective: Retrospective }): ReactElement {
  const { today } = useToday();
  return (
    <>
      <View style={styles.landscape}>
        <Landscape timeOfDay="evening" height={COVER_HEIGHT} />
      </View>
      <View style={styles.article}>
        <View style={styles.cover}>
          <Text variant="overline" maxFontSizeMultiplier={1.4}>
            Looking back on {formatPeriodLength(retrospective)}
          </Text>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
            {formatPeriod(retrospective, today)}
          </Text>
        </View>
        <RetrospectiveContent retrospective={retrospective} />
      </View>
    </>
  );
}

export function RetrospectiveScreen({
  route,
}: StaticScreenProps<{ retrospectiveId: string }>): ReactElement {
  const { retrospectiveId } = route.params;
  const navigation = useNavigation();
  const runCommand = useCommand();
  const query = useLocalQuery({
    queryKey: ['retrospective', retrospectiveId],
    topics: ['retrospective'],
    load: (database) => findEntity(database, 'retrospective', retrospectiveId),
  });

  function deleteRetrospective(): void {
    // A second tap during the transition would also close the screen below.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    void runCommand((database) => deleteEntity(database, 'retrospective', retrospectiveId), {
      undoMessage: 'Retrospective deleted',
    });
  }

  return (
    <Screen isFullWidth>
      <StackHeader
        title="Retrospective"
        actions={
          query.data?.deletedAt === null && (
            <IconButton icon="trash-2" label="Delete retrospective" onPress={deleteRetrospective} />
          )
        }
      />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <QueryView query={query}>
          {(retrospective) =>
            retrospective?.deletedAt === null ? (
              <Article retrospective={retrospective} />
            ) : (
              <EmptyState
                icon="clock"
                title="This retrospective is gone"
                message="It was deleted. You can write a new one for the same days."
              />
            )
          }
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  landscape: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
  },
  article: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: Spacing.xl,
  },
  cover: { minHeight: COVER_HEIGHT, paddingVertical: 44 },
});
