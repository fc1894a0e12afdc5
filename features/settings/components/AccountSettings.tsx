import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DisplayNameForm } from '@/features/accounts/components/DisplayNameForm';
import { SignOutSheet } from '@/features/accounts/components/SignOutSheet';
import { useAccount } from '@/services/session/SessionContext';
import { BottomSheet, SheetBody } from '@/shared/components/BottomSheet';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';

export function AccountSettings(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionLabel label="Account" />
      <ListRow
        icon="user"
        title="Name"
        value={account.displayName}
        hasChevron
        onPress={() => setOpenSheet('name')}
      />
      <ListRow
        icon="users"
        title="Switch account"
        subtitle={account.email}
        hasChevron
        onPress={() => navigation.navigate('Accounts')}
      />
      <ListRow icon="log-out" title="Sign out" onPress={() => setOpenSheet('signOut')} />
      <BottomSheet title="Change your name" isOpen={openSheet === 'name'} onClose={closeSheet}>
        <SheetBody>
          <DisplayNameForm submitLabel="Save" onSaved={closeSheet} />
        </SheetBody>
      </BottomSheet>
      <SignOutSheet account={account} isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </>
  );
}
