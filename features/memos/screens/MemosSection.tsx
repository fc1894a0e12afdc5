import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function MemosSection(): ReactElement {
  return <SectionHeader label="" />;
}
