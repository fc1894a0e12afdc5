import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import {
  CANVAS_COLOR_LABELS,
  CANVAS_COLOR_NAMES,
  CanvasColors,
  type CanvasColorName,
} from '@/shared/constants/canvasColors';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

interface ColorSheetProps extends SheetVisibility {
  selectedName: CanvasColorName | undefined;
  onSelect(name: CanvasColorName): void;
}

export function ColorSheet({
  selectedName,
  onSelect,
  ...visibility
}: ColorSheetProps): ReactElement {
  const styles = useStyles();
  const palette = CanvasColors[useTheme().colorScheme];
  return (
    <BottomSheet title="Colour" {...visibility}>
      <View role="radiogroup" aria-label="Colour" style={styles.options}>
        {CANVAS_COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={CANVAS_COLOR_LABELS[name]}
            aria-checked={name === selectedName}
            onPress={() => {
              visibility.onClose();
              onSelect(name);
            }}
            style={styles.option}
          >
            <View
              style={[styles.ring, name === selectedName && { borderColor: palette[name].stroke }]}
            >
              <View style={[styles.swatch, { backgroundColor: palette[name].paper }]} />
            </View>
            <Text variant="footnote" color="textSecondary">
              {CANVAS_COLOR_LABELS[name]}
            </Text>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: Spacing.md,
    paddingHorizontal: Spacing.sm,
  },
  option: { flexGrow: 1, alignItems: 'center', gap: Spacing.xs },
  ring: { padding: 3, borderRadius: Radius.pill, borderWidth: 2, borderColor: colors.transparent },
  swatch: { width: 40, height: 40, borderRadius: Radius.pill },
}));
