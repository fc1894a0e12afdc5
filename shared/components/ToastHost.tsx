import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { MIN_TOUCH_TARGET, Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { TOAST_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { ToastAction } from '@/shared/utils/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and the companion input above it. */
const BOTTOM_OFFSET = 136;

/** Clears the toolbar or button that rides on the keyboard. */
const KEYBOARD_OFFSET = 80;

function ToastView({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="status" style={styles.toast}>
      {type === 'error' && <Icon name="alert-circle" size={18} color="toastText" />}
      <Text variant="detail" color="toastText" numberOfLines={3} style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const renderToast: ToastConfig[string] = (params) => <ToastView {...params} />;

// The library renders its `success` type until the first toast is shown.
const TOAST_CONFIG: ToastConfig = { notice: renderToast, error: renderToast, success: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library's `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    width: '92%',
    maxWidth: 480,
    minHeight: 48,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.lg,
    backgroundColor: colors.toastBackground,
    boxShadow: Shadow.floating,
  },
  message: { flex: 1, paddingVertical: Spacing.md },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
