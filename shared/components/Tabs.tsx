import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, MIN_TOUCH_TARGET, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.tab}
        >
          <Text
            variant="bodyStrong"
            color={value === selectedValue ? 'textPrimary' : 'textSecondary'}
          >
            {label}
          </Text>
          {value === selectedValue && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const TAB_PADDING = 10;

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: GUTTER - TAB_PADDING },
  tab: {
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
