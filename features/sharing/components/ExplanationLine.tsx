import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';

/** One consequence of sharing, as an icon and a sentence. */
export function ExplanationLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color="textSecondary" />
      </View>
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: Spacing.md },
  icon: { padding: Spacing.xxs },
  text: { flex: 1 },
});
