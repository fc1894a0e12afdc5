import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextField';
import { GUTTER, MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import type { BoardFind } from '../hooks/useBoardFind';

export function FindBar({ find }: { find: BoardFind }): ReactElement | null {
  const { colors } = useTheme();
  const { searchText, matchCount, activeIndex, setSearchText, stepMatch } = find;
  if (searchText === null) return null;

  return (
    <View style={styles.bar}>
      <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
        <TextInput
          label="Find on this sheet"
          placeholder="Find on this sheet"
          value={searchText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          blurOnSubmit={false}
          onChangeText={setSearchText}
          onSubmitEditing={() => stepMatch(1)}
          style={styles.input}
        />
        {searchText.trim() !== '' && (
          <Text
            aria-live="polite"
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {matchCount === 0 ? 'No matches' : `${activeIndex + 1} of ${matchCount}`}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-up"
        label="Previous match"
        variant="plain"
        isDisabled={matchCount === 0}
        onPress={() => stepMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        variant="plain"
        isDisabled={matchCount === 0}
        onPress={() => stepMatch(1)}
      />
      <IconButton icon="x" label="Close Find" variant="plain" onPress={() => setSearchText(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: Spacing.xs,
    paddingTop: Spacing.sm,
    paddingBottom: Spacing.xs,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: 14,
    borderRadius: Radius.pill,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET },
});
