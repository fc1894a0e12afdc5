import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/shared/components/Banner';
import { EmptyState } from '@/shared/components/EmptyState';
import { GUTTER, Spacing } from '@/shared/constants/layout';

interface StepLayoutProps extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  children?: ReactNode;
  /** The step's buttons, which stay in view while its content scrolls. */
  actions: ReactNode;
}

export function StepActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

export function StepBanner(props: Omit<ComponentProps<typeof Banner>, 'style'>): ReactElement {
  return <Banner {...props} style={styles.banner} />;
}

/** One step of a flow: an illustrated heading, details, and buttons. */
export function StepLayout({ children, actions, ...heading }: StepLayoutProps): ReactElement {
  return (
    <>
      <ScrollView tabIndex={0}>
        <EmptyState {...heading} />
        {children}
      </ScrollView>
      <StepActions>{actions}</StepActions>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: Spacing.sm, paddingHorizontal: GUTTER, paddingVertical: Spacing.md },
  banner: { marginHorizontal: GUTTER, marginBottom: Spacing.sm },
});
