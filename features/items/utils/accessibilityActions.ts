import type { AccessibilityProps } from 'react-native';
import type { MenuAction } from '@/shared/components/MenuSheet';

/** Returns the props that offer `actions` to screen readers, whose users cannot swipe or long-press a row. */
export function getAccessibilityActionProps(actions: MenuAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
