import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/shared/components/IconButton';
import { Landscape } from '@/shared/components/Landscape';
import { LeafMark } from '@/shared/components/LeafMark';
import { Text } from '@/shared/components/Text';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useTimeOfDay } from '@/shared/hooks/useToday';

/** Keeps a field's error and the button under it above the keyboard. */
const KEYBOARD_CLEARANCE = 128;

interface WelcomeLayoutProps {
  title: string;
  message: string;
  onBack?(): void;
  children: ReactNode;
}

/** The frame of the sign-in steps and the account switcher. */
export function WelcomeLayout({
  title,
  message,
  onBack,
  children,
}: WelcomeLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={{ paddingBottom: insets.bottom + Spacing.xxl }}
    >
      <Landscape timeOfDay={useTimeOfDay()} height={insets.top + Math.max(170, height * 0.28)} />
      <View style={[styles.brand, { top: insets.top + Spacing.md }]}>
        {onBack ? (
          <IconButton icon="chevron-left" label="Back" onPress={onBack} />
        ) : (
          <LeafMark size={40} />
        )}
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          Dayleaf
        </Text>
      </View>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  brand: {
    position: 'absolute',
    left: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: Spacing.lg,
    paddingHorizontal: GUTTER,
  },
  introduction: { gap: Spacing.sm, paddingVertical: Spacing.sm },
});
