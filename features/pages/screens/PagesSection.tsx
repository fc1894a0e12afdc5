import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function PagesSection(): ReactElement {
  return <SectionHeader label="" />;
}
