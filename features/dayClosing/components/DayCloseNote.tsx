import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DayClose } from '@/shared/api/generated';
import { useToday } from '@/shared/hooks/useToday';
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
  const { today } = useToday();
  return (
    <DayCard
      leading={<MoodFace mood={mood} size={36} />}
      title={date === today ? `Day closed · ${describeMood(mood)}` : describeMood(mood)}
      subtitle={note.trim() || 'Tap to add a note'}
      trailingIcon="edit-2"
      onPress={() => navigation.navigate('DayClosing', { date })}
    />
  );
}
