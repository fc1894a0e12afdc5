import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PermissionName } from '@/repositories/companion';
import { clearConversation, setPermission } from '@/services/commands/companionRequests';
import { useCommand } from '@/services/hooks/useCommand';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { StackHeader } from '@/shared/components/Header';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { showToast } from '@/shared/utils/toast';
import { usePermissions } from '../hooks/usePermissions';

const PERMISSION_ROWS: { name: PermissionName; title: string; subtitle: string; icon: IconName }[] =
  [
    {
      name: 'createItems',
      title: 'Create items',
      subtitle: 'To-dos, reminders, routines, memos, events and records',
      icon: 'plus-circle',
    },
    {
      name: 'editItems',
      title: 'Edit items',
      subtitle: 'Complete, reschedule, rename or let go',
      icon: 'edit-3',
    },
    { name: 'deleteItems', title: 'Delete items', subtitle: 'Move them to Trash', icon: 'trash-2' },
    {
      name: 'readAttachments',
      title: 'Read attachments',
      subtitle: 'When off, no photo or PDF is uploaded or read',
      icon: 'paperclip',
    },
  ];

export function CompanionSettingsScreen(): ReactElement {
  const runCommand = useCommand();
  const permissionsQuery = usePermissions();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  async function confirmClear(): Promise<void> {
    if (await runCommand(clearConversation)) showToast('Conversation cleared');
  }

  return (
    <Screen>
      <StackHeader title="Companion settings" />
      <ScrollView>
        <SectionLabel label="Permissions" />
        <QueryView query={permissionsQuery}>
          {(permissions) =>
            PERMISSION_ROWS.map(({ name, ...rowProps }) => (
              <SwitchRow
                key={name}
                {...rowProps}
                isOn={permissions[name]}
                onChange={(isOn) => runCommand((database) => setPermission(database, name, isOn))}
              />
            ))
          }
        </QueryView>
        <Text variant="detail" color="textSecondary" style={styles.note}>
          Every change waits for your Accept. One that is turned off here is shown as a suggestion
          only, and is never applied.
        </Text>
        <SectionLabel label="History" />
        <ListRow
          title="Clear conversation"
          icon="x-circle"
          color="danger"
          onPress={() => setIsConfirmOpen(true)}
        />
      </ScrollView>
      <ConfirmSheet
        title="Clear the conversation?"
        message="Your messages and their cards are deleted on all your devices. What you accepted, and your retrospectives, stay."
        confirmLabel="Clear forever"
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        onConfirm={confirmClear}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: GUTTER, paddingTop: Spacing.md } });
