import type { CalendarDate } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/shared/components/Button';
import { Landscape } from '@/shared/components/Landscape';
import { StatisticRow } from '@/shared/components/StatisticRow';
import { Text } from '@/shared/components/Text';
import { GUTTER, MAX_CONTENT_WIDTH, Spacing } from '@/shared/constants/layout';
import { formatDate } from '@/shared/utils/formatDate';
import { describeMood } from '../utils/moods';
import { MoodFace } from './MoodFace';

const FACE_SIZE = 92;
const STAGGER_MS = 120;

export interface ClosingResult {
  mood: number;
  note: string;
  doneCount: number;
  movedCount: number;
  letGoCount: number;
}

export function ClosingSummary({
  date,
  result,
}: {
  date: CalendarDate;
  result: ClosingResult;
}): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <>
      <ScrollView bounces={false}>
        <Landscape timeOfDay="night" height={insets.top + height * 0.3} />
        <View style={[styles.column, styles.summary]}>
          <Animated.View entering={ZoomIn} style={styles.face}>
            <MoodFace mood={result.mood} size={FACE_SIZE} />
          </Animated.View>
          <Animated.View entering={FadeInDown.delay(STAGGER_MS)}>
            <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={1.4}>
              Day closed
            </Text>
            <Text color="textSecondary" align="center">
              {formatDate(date, 'long')} · {describeMood(result.mood)}
            </Text>
          </Animated.View>
          <Animated.View entering={FadeInDown.delay(2 * STAGGER_MS)}>
            <StatisticRow
              statistics={[
                { label: 'Done', value: result.doneCount, icon: 'check', color: 'accent' },
                { label: 'Moved', value: result.movedCount, icon: 'sunrise', color: 'warning' },
                { label: 'Let go', value: result.letGoCount, icon: 'wind', color: 'info' },
              ]}
            />
          </Animated.View>
          <Animated.View entering={FadeInDown.delay(3 * STAGGER_MS)}>
            <Text variant="handwriting" align="center" numberOfLines={6}>
              {result.note}
            </Text>
          </Animated.View>
        </View>
      </ScrollView>
      <View style={[styles.column, { paddingBottom: insets.bottom + Spacing.md }]}>
        <Button label="Done" size="large" onPress={navigation.goBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: GUTTER },
  summary: { gap: Spacing.xl, marginTop: -FACE_SIZE * 0.8 },
  face: { alignSelf: 'center' },
});
