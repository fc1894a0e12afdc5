import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CalendarSection } from '@/features/calendar/screens/CalendarSection';
import { RemindersSection } from '@/features/items/screens/RemindersSection';
import { TodosSection } from '@/features/items/screens/TodosSection';
import { RoutinesSection } from '@/features/routines/screens/RoutinesSection';
import { SectionedScreen } from '@/shared/components/SectionedScreen';

type PlanSectionName = 'todos' | 'calendar' | 'routines' | 'reminders';

export function PlanScreen({
  route,
}: StaticScreenProps<{ section?: PlanSectionName } | undefined>): ReactElement {
  const navigation = useNavigation();
  return (
    <SectionedScreen<PlanSectionName>
      title="Plan"
      sections={[
        { value: 'todos', label: 'To-dos', Component: TodosSection },
        { value: 'calendar', label: 'Calendar', Component: CalendarSection },
        { value: 'routines', label: 'Routines', Component: RoutinesSection },
        { value: 'reminders', label: 'Reminders', Component: RemindersSection },
      ]}
      selectedName={route.params?.section}
      onSelect={(section) => navigation.navigate('Tabs', { screen: 'Plan', params: { section } })}
    />
  );
}
