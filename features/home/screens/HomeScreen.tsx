import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeCompanion } from '@/features/companion/components/HomeCompanion';
import { CloseDayCard } from '@/features/dayClosing/components/CloseDayCard';
import { ItemList } from '@/features/items/components/ItemList';
import { UnsavedDraftBanner } from '@/features/items/components/UnsavedDraftBanner';
import { ProjectHeroCard } from '@/features/projects/components/ProjectHeroCard';
import { ITEM_LIST_TOPICS } from '@/repositories/items';
import { loadTodayItems } from '@/repositories/today';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemType } from '@/shared/api/generated';
import { Spacing } from '@/shared/constants/layout';
import { useContentWidth } from '@/shared/hooks/useContentWidth';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { HomeHeader } from '../components/HomeHeader';
import { StatusBarScrim } from '../components/StatusBarScrim';
import { SyncBanner } from '../components/SyncBanner';
import { TodayEmptyState } from '../components/TodayEmptyState';
import { TodayFilter } from '../components/TodayFilter';

export function HomeScreen(): ReactElement {
  const { today, timeZone } = useToday();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = (useWindowDimensions().width - useContentWidth()) / 2;
  const scrollOffset = useSharedValue(0);
  const [companionHeight, setCompanionHeight] = useState(0);
  const [selectedType, setSelectedType] = useState<ItemType | null>(null);
  const {
    data: entries,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ['todayItems', today, timeZone],
    topics: [...ITEM_LIST_TOPICS, 'routineLog'],
    load: (database) => loadTodayItems(database, today, timeZone),
  });
  const visibleEntries = selectedType
    ? entries?.filter(({ item }) => item.type === selectedType)
    : entries;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <ItemList
          query={{ data: visibleEntries, isError, refetch }}
          listDate={today}
          header={
            <>
              <HomeHeader />
              <ProjectHeroCard />
              <TodayFilter
                totalCount={entries?.length}
                selectedType={selectedType}
                onSelect={setSelectedType}
              />
              <SyncBanner />
              <UnsavedDraftBanner />
            </>
          }
          emptyState={<TodayEmptyState selectedType={selectedType} />}
          footer={<CloseDayCard />}
          keyboardDismissMode="on-drag"
          onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
          contentContainerStyle={{ paddingHorizontal, paddingBottom: companionHeight + Spacing.lg }}
        />
        <StatusBarScrim scrollOffset={scrollOffset} />
        <View style={[styles.overlay, { paddingHorizontal, paddingTop: insets.top + Spacing.sm }]}>
          <View
            onLayout={({ nativeEvent }) => setCompanionHeight(nativeEvent.layout.height)}
            style={styles.companion}
          >
            <HomeCompanion />
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // Rows fade out above the input, and don't show in the gaps around it.
  companion: {
    flexShrink: 1,
    backgroundColor: colors.background,
    boxShadow: `0 -6px 10px 4px ${colors.background}`,
  },
}));
