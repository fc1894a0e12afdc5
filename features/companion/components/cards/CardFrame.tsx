import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { CompanionRequest } from '@/shared/api/generated';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { CardCaption } from '../../utils/cardLabels';

export interface CardProps<Card> {
  request: CompanionRequest;
  card: Card;
}

interface CardFrameProps {
  caption: CardCaption;
  title: string;
  /** An icon button beside the title. */
  action?: ReactNode;
  /** List rows, which span the card above `children`. */
  rows?: ReactNode;
  children?: ReactNode;
}

export function CardFrame({
  caption,
  title,
  action,
  rows,
  children,
}: CardFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={`${caption.label}: ${title}`} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.caption}>
            <Icon name={caption.icon} size={14} color={caption.color} />
            <Text variant="label" color={caption.color} style={styles.captionLabel}>
              {caption.label}
            </Text>
          </View>
          <Text variant="subheading">{title}</Text>
        </View>
        {action}
      </View>
      {rows}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingTop: Spacing.md,
    paddingBottom: Spacing.xs,
    borderRadius: Radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', paddingLeft: Spacing.lg, paddingRight: Spacing.xs },
  titles: { flex: 1, gap: Spacing.xxs, paddingRight: Spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionLabel: { flexShrink: 1 },
  body: { paddingHorizontal: Spacing.lg },
}));
