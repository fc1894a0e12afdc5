import { formatCount } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIncomingTransfers } from '@/features/sharing/hooks/useIncomingTransfers';
import { useAccount } from '@/services/session/SessionContext';
import { Avatar } from '@/shared/components/Avatar';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const MAX_BADGE_COUNT = 9;

export function AccountMenuButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const offerCount = useIncomingTransfers().data?.length ?? 0;
  const offersText = offerCount > 0 ? `${formatCount(offerCount, 'offer')} waiting` : undefined;
  return (
    <>
      <Touchable
        aria-label={offersText ? `Account menu, ${offersText}` : 'Account menu'}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Avatar name={account.displayName} />
        {offerCount > 0 && (
          <View style={styles.badge}>
            <Text variant="footnote" color="surface" maxFontSizeMultiplier={1.2}>
              {offerCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : offerCount}
            </Text>
          </View>
        )}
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
          {
            label: 'Transfer Inbox',
            description: offersText,
            icon: 'inbox',
            onPress: () => navigation.navigate('TransferInbox'),
          },
          { label: 'Trash', icon: 'trash-2', onPress: () => navigation.navigate('Trash') },
          { label: 'Settings', icon: 'settings', onPress: () => navigation.navigate('Settings') },
        ]}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { padding: 2 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
