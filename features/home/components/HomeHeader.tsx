import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '@/services/session/SessionContext';
import { SearchButton } from '@/shared/components/Header';
import { Landscape } from '@/shared/components/Landscape';
import { Text } from '@/shared/components/Text';
import type { TimeOfDay } from '@/shared/constants/landscapeColors';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useTimeOfDay, useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { AccountMenuButton } from './AccountMenuButton';

const HEADER_HEIGHT = 128;

/** How far the landscape runs on behind the content that follows the header. */
const LANDSCAPE_OVERLAP = 42;

const GREETINGS: Record<TimeOfDay, string> = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Good evening',
};

export function HomeHeader(): ReactElement {
  const insets = useSafeAreaInsets();
  const { displayName } = useAccount();
  const { today } = useToday();
  const timeOfDay = useTimeOfDay();
  const height = insets.top + HEADER_HEIGHT;

  return (
    <View style={{ minHeight: height, paddingTop: insets.top }}>
      <View style={styles.landscape}>
        <Landscape timeOfDay={timeOfDay} height={height + LANDSCAPE_OVERLAP} />
      </View>
      <View style={styles.row}>
        <View style={styles.greeting}>
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {formatDate(today, 'long')}
          </Text>
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {GREETINGS[timeOfDay]}, {displayName}
          </Text>
        </View>
        <SearchButton />
        <AccountMenuButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { position: 'absolute', top: 0, alignSelf: 'center', pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: Spacing.xs,
    paddingVertical: Spacing.md,
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 2,
  },
  greeting: { flex: 1 },
});
