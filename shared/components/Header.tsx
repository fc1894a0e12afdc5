import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** The uppercase line above the title, such as "7 projects". */
  label: string;
  /** Icon buttons that follow Search. */
  actions?: ReactNode;
}

export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />;
}

export function TabHeader({ title, label, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        <Text
          variant="overline"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </Text>
        <Text role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </View>
      <SearchButton />
      {actions}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown in place of the title, as a search field is. */
  children?: ReactNode;
  actions?: ReactNode;
  /** Shows a cross labelled Close in place of the Back arrow. */
  isModal?: boolean;
  onBack?(): void;
}

export function StackHeader({
  title,
  subtitle,
  children,
  actions,
  isModal,
  onBack,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={[styles.titles, styles.stackTitles]}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: GUTTER - 2,
    paddingVertical: Spacing.sm,
  },
  tabHeader: { paddingLeft: GUTTER, paddingTop: Spacing.md },
  titles: { flex: 1 },
  stackTitles: { paddingHorizontal: 6 },
  // Holds the line while the label loads.
  label: { minHeight: Spacing.lg },
});
