import type { ReactElement } from 'react';
import { SectionHeader } from '@/shared/components/SectionedScreen';

export function RoutinesSection(): ReactElement {
  return <SectionHeader label="" />;
}
