import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import type { CardItem } from '../boardView';
import { listCardBadges } from '../utils/cardBadges';

interface CardFaceProps {
  item: CardItem;
  maxTitleLineCount?: number;
  allowFontScaling?: boolean;
  /** Applied to the frame, which clips badges that do not fit a fixed height. */
  style?: StyleProp<ViewStyle>;
}

/** A card's frame, title and badges. The view around it adds the gestures. */
export function CardFace({
  item,
  maxTitleLineCount = 4,
  allowFontScaling,
  style,
}: CardFaceProps): ReactElement {
  const styles = useStyles();
  const { today, timeZone } = useToday();
  const badges = listCardBadges(item, today, timeZone);
  return (
    <View style={[styles.card, style]}>
      <View style={styles.titleRow}>
        {item.status === 'done' && (
          <View style={styles.doneMark}>
            <Icon name="check-circle" size={16} color="accent" />
          </View>
        )}
        <Text
          variant="bodyMedium"
          color={item.status === 'open' ? 'textPrimary' : 'textSecondary'}
          numberOfLines={maxTitleLineCount}
          allowFontScaling={allowFontScaling}
          style={styles.title}
        >
          {item.title}
        </Text>
      </View>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(({ label, icon, color }, index) => (
            <Badge
              key={index}
              label={label}
              icon={icon}
              color={color}
              allowFontScaling={allowFontScaling}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: Spacing.sm,
    overflow: 'hidden',
    padding: Spacing.md,
    borderRadius: Radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', gap: Spacing.sm },
  doneMark: { paddingTop: 3 },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
