import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const [initial = ''] = Array.from(name.trim());
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: colors.primary,
  },
}));
