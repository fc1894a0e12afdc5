import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function RecordsSection(): ReactElement {
  return <SectionHeader label="" />;
}
