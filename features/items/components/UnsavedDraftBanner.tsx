import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listItemDrafts } from '@/repositories/itemDrafts';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { Banner } from '@/shared/components/Banner';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { quoteTitle } from '../utils/quoteTitle';

/** Leads back to edits that were unsaved when the app last stopped. */
export function UnsavedDraftBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: drafts } = useLocalQuery({
    queryKey: ['itemDrafts'],
    topics: ['draft'],
    load: listItemDrafts,
  });
  const draft = drafts?.[0];
  if (!draft || !isFocused) return null;

  const title = draft.title.trim();
  return (
    <Banner
      tone="accent"
      icon="edit-3"
      message={
        title ? `${quoteTitle(title)} isn't saved yet.` : "You have a draft that isn't saved yet."
      }
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('ItemEditor', { itemId: draft.itemId }),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: Spacing.sm },
});
