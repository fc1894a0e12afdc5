import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function CalendarSection(): ReactElement {
  return <SectionHeader label="" />;
}
