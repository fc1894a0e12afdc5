import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Spacing } from '@/shared/constants/layout';
import { playLightHaptic } from '@/shared/utils/haptics';
import { getMoodLabel, MOODS } from '../utils/moods';
import { MoodFace } from './MoodFace';

interface MoodPickerProps {
  selectedMood: number;
  onSelect(mood: number): void;
}

export function MoodPicker({ selectedMood, onSelect }: MoodPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === selectedMood;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={getMoodLabel(mood)}
            aria-checked={isSelected}
            onPress={() => {
              playLightHaptic();
              onSelect(mood);
            }}
            style={styles.option}
          >
            <MoodFace
              mood={mood}
              size={54}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              backgroundColor={isSelected ? 'primary' : 'surfaceMuted'}
            />
            <Text
              variant="footnote"
              color={isSelected ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {getMoodLabel(mood)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { alignItems: 'center', gap: Spacing.xs },
});
