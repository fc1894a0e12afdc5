import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface DayCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  trailingIcon: IconName;
  isProminent?: boolean;
  onPress(): void;
}

export function DayCard({
  leading,
  title,
  subtitle,
  trailingIcon,
  isProminent,
  onPress,
}: DayCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.card, isProminent && styles.prominentCard]}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary" numberOfLines={3}>
          {subtitle}
        </Text>
      </View>
      <Icon name={trailingIcon} size={18} color={isProminent ? 'accent' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    marginHorizontal: GUTTER,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: Radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  prominentCard: { borderColor: colors.accentBackground, backgroundColor: colors.accentBackground },
  labels: { flex: 1 },
}));
