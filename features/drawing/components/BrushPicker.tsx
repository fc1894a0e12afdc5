import { INK_COLORS, INK_NAMES, type InkName } from '@dayleaf/core/drawing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import type { Brush, BrushSize, BrushTool } from '../utils/brush';

const TOOL_OPTIONS: { value: BrushTool; label: string }[] = [
  { value: 'pen', label: 'Pen' },
  { value: 'highlighter', label: 'Highlighter' },
  { value: 'eraser', label: 'Eraser' },
];

const SIZE_OPTIONS: { size: BrushSize; label: string; sampleHeight: number }[] = [
  { size: 'thin', label: 'Thin', sampleHeight: 2 },
  { size: 'medium', label: 'Medium', sampleHeight: 6 },
  { size: 'thick', label: 'Thick', sampleHeight: 12 },
];

const INK_LABELS: Record<InkName, string> = {
  graphite: 'Graphite',
  green: 'Green',
  blue: 'Blue',
  red: 'Red',
  amber: 'Amber',
  violet: 'Violet',
};

interface BrushPickerProps {
  brush: Brush;
  onChange(changes: Partial<Brush>): void;
}

export function BrushPicker({ brush, onChange }: BrushPickerProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const isErasing = brush.tool === 'eraser';
  const brushColor = isErasing ? colors.controlBorder : INK_COLORS[brush.ink][colorScheme];

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {INK_NAMES.map((ink) => (
          <Touchable
            key={ink}
            role="radio"
            aria-label={INK_LABELS[ink]}
            aria-checked={ink === brush.ink}
            style={[styles.inkOption, ink === brush.ink && { borderColor: brushColor }]}
            onPress={() => onChange(isErasing ? { ink, tool: 'pen' } : { ink })}
          >
            <View style={[styles.swatch, { backgroundColor: INK_COLORS[ink][colorScheme] }]} />
          </Touchable>
        ))}
      </View>
      <View role="radiogroup" aria-label="Width" style={styles.row}>
        {SIZE_OPTIONS.map(({ size, label, sampleHeight }) => (
          <Touchable
            key={size}
            role="radio"
            aria-label={label}
            aria-checked={size === brush.size}
            style={[styles.sizeOption, size === brush.size && styles.selectedSize]}
            onPress={() => onChange({ size })}
          >
            <View style={[styles.sample, { height: sampleHeight, backgroundColor: brushColor }]} />
          </Touchable>
        ))}
      </View>
      <SegmentedControl
        options={TOOL_OPTIONS}
        selectedValue={brush.tool}
        onSelect={(tool) => onChange({ tool })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: Spacing.sm,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  inkOption: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: Spacing.xs,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  swatch: { flex: 1, borderRadius: Radius.pill },
  sizeOption: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
  },
  selectedSize: { backgroundColor: colors.accentBackground },
  sample: { width: 48, borderRadius: Radius.pill },
}));
