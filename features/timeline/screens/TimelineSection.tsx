import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function TimelineSection(): ReactElement {
  return <SectionHeader label="" />;
}
