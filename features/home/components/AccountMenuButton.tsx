import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/services/session/SessionContext';
import { Avatar } from '@/shared/components/Avatar';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { Touchable } from '@/shared/components/Touchable';

export function AccountMenuButton(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="Account menu" onPress={() => setIsOpen(true)} style={styles.button}>
        <Avatar name={account.displayName} />
      </Touchable>
      <MenuSheet
        title={account.displayName}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Accounts',
            description: account.email,
            icon: 'users',
            onPress: () => navigation.navigate('Accounts'),
          },
          { label: 'Trash', icon: 'trash-2', onPress: () => navigation.navigate('Trash') },
          { label: 'Settings', icon: 'settings', onPress: () => navigation.navigate('Settings') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { padding: 2 } });
