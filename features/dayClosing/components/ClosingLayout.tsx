import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader } from '@/shared/components/Header';
import { Landscape } from '@/shared/components/Landscape';
import { Text } from '@/shared/components/Text';
import { GUTTER, MAX_CONTENT_WIDTH, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const HEADER_HEIGHT = 128;
const LANDSCAPE_HEIGHT = 160;

/** Keeps the caret above the footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface ClosingLayoutProps {
  subtitle: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ClosingLayout({ subtitle, footer, children }: ClosingLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View style={styles.landscape}>
          <Landscape timeOfDay="night" height={insets.top + LANDSCAPE_HEIGHT} />
        </View>
        <View style={[styles.column, { paddingTop: insets.top }]}>
          <View style={styles.header}>
            <StackHeader isModal title="Close the day">
              {/* Only textPrimary keeps its contrast on the sky. */}
              <Text variant="caption">{subtitle}</Text>
            </StackHeader>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={[styles.column, styles.footer, { paddingBottom: insets.bottom + Spacing.md }]}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  landscape: { position: 'absolute', top: 0 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: HEADER_HEIGHT },
  footer: { paddingTop: Spacing.md, paddingHorizontal: GUTTER, backgroundColor: colors.background },
}));
