import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function RemindersSection(): ReactElement {
  return <SectionHeader label="" />;
}
