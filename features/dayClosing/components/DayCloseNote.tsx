import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DayClose } from '@/shared/api/generated';
import { describeMood } from '../utils/moods';
import { DayCard } from './DayCard';
import { MoodFace } from './MoodFace';

/** A closed day's mood and note. It opens the day for editing. */
export function DayCloseNote({
  dayClose: { date, mood, note },
}: {
  dayClose: DayClose;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <DayCard
      leading={<MoodFace mood={mood} size={36} />}
      title={describeMood(mood)}
      subtitle={note.trim() || 'Day closed. Tap to add a note.'}
      trailingIcon="edit-2"
      onPress={() => navigation.navigate('DayClosing', { date })}
    />
  );
}
