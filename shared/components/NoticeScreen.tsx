import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useTimeOfDay } from '@/shared/hooks/useToday';
import { Landscape } from './Landscape';
import { LeafMark } from './LeafMark';
import { Text } from './Text';

const MARK_SIZE = 76;

interface NoticeScreenProps {
  title: string;
  message?: string;
  /** The actions, at the bottom of the screen. */
  children?: ReactNode;
}

/** Stands in for the whole app. It needs no account, navigator or icon font. */
export function NoticeScreen({ title, message, children }: NoticeScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + Spacing.xxl }]}
    >
      <Landscape timeOfDay={useTimeOfDay()} height={Math.round(height * 0.42)} />
      <View style={styles.content}>
        <View style={styles.notice}>
          <LeafMark size={MARK_SIZE} />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: Spacing.md,
    marginTop: -MARK_SIZE / 2,
    paddingHorizontal: Spacing.xxl,
  },
  notice: { flexGrow: 1, alignItems: 'center', gap: Spacing.sm, paddingBottom: Spacing.md },
  title: { marginTop: Spacing.md },
}));
