import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface ScreenProps {
  children: ReactNode;
  /** Drawn behind the content from edge to edge, as a landscape is. */
  background?: ReactNode;
  /** The tab bar covers the bottom inset of a tab's screen. */
  isTab?: boolean;
  /** Uses a tablet's whole width, as a board does. */
  isFullWidth?: boolean;
}

/** The root of every screen: the background colour, the safe areas and a readable width. */
export function Screen({ children, background, isTab, isFullWidth }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {background && <View style={styles.background}>{background}</View>}
      <View
        style={[
          styles.content,
          !isFullWidth && styles.readableWidth,
          {
            paddingTop: top,
            paddingBottom: isTab ? 0 : bottom,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  background: { position: 'absolute', inset: 0 },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  readableWidth: { maxWidth: MAX_CONTENT_WIDTH },
}));
