import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppLockSettings } from '@/features/appLock/components/AppLockSettings';
import { DataSettings } from '@/features/data/components/DataSettings';
import { StackHeader } from '@/shared/components/Header';
import { LeafMark } from '@/shared/components/LeafMark';
import { Screen } from '@/shared/components/Screen';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';
import { AccountSettings } from '../components/AccountSettings';
import { FailedChanges } from '../components/FailedChanges';
import { GeneralSettings } from '../components/GeneralSettings';
import { SyncStatusRow } from '../components/SyncStatusRow';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollView>
        <AccountSettings />
        <GeneralSettings />
        <AppLockSettings />
        <SectionLabel label="Sync" />
        <SyncStatusRow />
        <FailedChanges />
        <DataSettings />
        <View style={styles.footer}>
          <LeafMark size={32} />
          <Text variant="caption" color="textSecondary">
            Dayleaf {Constants.expoConfig?.version}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: Spacing.sm, padding: Spacing.xxxl },
});
