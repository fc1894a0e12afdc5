import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LandscapeColors } from '@/shared/constants/landscapeColors';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Cloud, Tree } from './LandscapeShapes';
import { Text } from './Text';

const PICTURE_WIDTH = 168;
const PICTURE_HEIGHT = 108;

interface EmptyStateProps {
  /** Shown on the illustration, to say what is empty. */
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

function Illustration({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const id = useId();
  const { sky, hills, tree, sun, cloud } = LandscapeColors[useTheme().colorScheme].morning;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={PICTURE_WIDTH} height={PICTURE_HEIGHT}>
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky[0]} />
            <Stop offset="0.7" stopColor={sky[1]} />
          </LinearGradient>
          <ClipPath id={`${id}leaf`}>
            <Path d="M58 0H156Q168 0 168 12V50A58 58 0 0 1 110 108H12Q0 108 0 96V58A58 58 0 0 1 58 0Z" />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}leaf)`}>
          <Rect width={PICTURE_WIDTH} height={PICTURE_HEIGHT} fill={`url(#${id}sky)`} />
          <Cloud x={44} y={32} scale={0.55} fill={cloud} />
          <Circle cx={104} cy={58} r={14} fill={sun} />
          <Path fill={hills[0]} d="M0 66C28 52 56 58 84 65C112 72 140 56 168 60V108H0Z" />
          <Path fill={hills[2]} d="M0 88C40 74 72 86 108 82C132 79 150 74 168 76V108H0Z" />
          <Tree x={130} y={83} scale={0.55} fill={tree} />
          <Tree x={144} y={81} scale={0.74} fill={tree} />
        </G>
      </Svg>
      <View style={styles.iconTile}>
        <Icon name={icon} size={22} color="accent" />
      </View>
    </View>
  );
}

/** Fills the space that it is given. Put it in a scrolling view, so that large text stays reachable. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    padding: Spacing.xxxl,
  },
  illustration: { marginBottom: Spacing.xxl },
  iconTile: {
    position: 'absolute',
    left: 18,
    bottom: -10,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.card,
    transform: [{ rotate: '-6deg' }],
  },
  message: { maxWidth: 320 },
  button: { marginTop: Spacing.lg },
}));
