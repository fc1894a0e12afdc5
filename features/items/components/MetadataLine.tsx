import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';
import type { MetadataSegment } from '../utils/itemMetadata';

export function MetadataLine({ segments }: { segments: MetadataSegment[] }): ReactElement | null {
  if (segments.length === 0) return null;
  return (
    <View style={styles.line}>
      {segments.map(({ text, color = 'textSecondary', icon, iconColor = color }, index) => (
        <View key={index} style={styles.segment}>
          {icon && <Icon name={icon} size={12} color={iconColor} />}
          <Text variant="caption" color={color} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
          {index < segments.length - 1 && (
            <Text variant="caption" color="textSecondary">
              ·
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.xs },
  segment: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
