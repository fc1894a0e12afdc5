import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_TARGET, Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Icon } from './Icon';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** An option with an icon shows only the icon; its label is for screen readers. */
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, !icon && styles.textSegment]}
          >
            {isSelected && <View style={styles.thumb} />}
            {icon ? (
              <Icon name={icon} size={17} color={color} />
            ) : (
              <Text variant="label" color={color} align="center">
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: Radius.md, backgroundColor: colors.surfaceMuted },
  segment: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.sm,
  },
  textSegment: { flex: 1 },
  thumb: {
    position: 'absolute',
    inset: Spacing.xs,
    borderRadius: Radius.sm,
    backgroundColor: colors.surfaceRaised,
    boxShadow: Shadow.control,
  },
}));
