import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function TodosSection(): ReactElement {
  return <SectionHeader label="" />;
}
