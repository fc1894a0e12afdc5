import { createContext, use } from 'react';
import type { RichEditorProps } from '@/services/platform/richEditor';
import type { ColorScheme } from '@/shared/constants/colors';

interface MediaContextValue extends Pick<RichEditorProps, 'loadMediaUri' | 'onEvent'> {
  tone: ColorScheme;
}

export const MediaContext = createContext<MediaContextValue | null>(null);

export function useMediaContext(): MediaContextValue {
  const value = use(MediaContext);
  if (!value) throw new Error('useMediaContext requires a MediaContext');
  return value;
}
