import type { RoutineDayState } from '@dayleaf/core/routines';
import type { IconName } from '@/shared/components/Icon';
import type { ColorName } from '@/shared/constants/colors';

/** Each logged or missed state has an icon, so that colour is never the only cue. */
export const DAY_STATE_APPEARANCE: Record<
  RoutineDayState,
  { label: string; background: ColorName; foreground: ColorName; icon?: IconName }
> = {
  done: { label: 'done', background: 'primary', foreground: 'onPrimary', icon: 'check' },
  missed: { label: 'missed', background: 'dangerBackground', foreground: 'danger', icon: 'x' },
  skipped: {
    label: 'skipped',
    background: 'warningBackground',
    foreground: 'warning',
    icon: 'skip-forward',
  },
  due: { label: 'planned', background: 'accentBackground', foreground: 'accent' },
  unscheduled: { label: 'not planned', background: 'transparent', foreground: 'textSecondary' },
};
