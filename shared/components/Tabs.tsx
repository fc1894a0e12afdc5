import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { GUTTER, MIN_TOUCH_TARGET, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const TAB_PADDING = 10;

interface TabProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

export function Tab({ label, isSelected, style, ...touchableProps }: TabProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={[styles.tab, style]}
      {...touchableProps}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        align="center"
        numberOfLines={1}
      >
        {label}
      </Text>
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

interface TabsProps<Value extends string> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Underlined peer tabs. They scroll sideways and never truncate. */
export function Tabs<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealTab({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, layout.x - MIN_TOUCH_TARGET),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => (
        <Tab
          key={value}
          label={label}
          isSelected={value === selectedValue}
          onLayout={value === selectedValue ? revealTab : undefined}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: GUTTER - TAB_PADDING },
  tab: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: TAB_PADDING,
    paddingVertical: Spacing.sm,
  },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: TAB_PADDING,
    right: TAB_PADDING,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
