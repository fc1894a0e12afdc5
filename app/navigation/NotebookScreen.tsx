import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MemosSection } from '@/features/memos/screens/MemosSection';
import { PagesSection } from '@/features/pages/screens/PagesSection';
import { RecordsSection } from '@/features/records/screens/RecordsSection';
import { TimelineSection } from '@/features/timeline/screens/TimelineSection';
import { SectionedScreen } from '@/shared/components/SectionedScreen';

type NotebookSectionName = 'memos' | 'pages' | 'timeline' | 'records';

export function NotebookScreen({
  route,
}: StaticScreenProps<{ section?: NotebookSectionName } | undefined>): ReactElement {
  const navigation = useNavigation();
  return (
    <SectionedScreen<NotebookSectionName>
      title="Notebook"
      sections={[
        { value: 'memos', label: 'Memos', Component: MemosSection },
        { value: 'pages', label: 'Pages', Component: PagesSection },
        { value: 'timeline', label: 'Timeline', Component: TimelineSection },
        { value: 'records', label: 'Records', Component: RecordsSection },
      ]}
      selectedName={route.params?.section}
      onSelect={(section) =>
        navigation.navigate('Tabs', { screen: 'Notebook', params: { section } })
      }
    />
  );
}
