import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SavedAccount } from '@/services/session/savedAccounts';
import { Avatar } from '@/shared/components/Avatar';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { SignOutSheet } from './SignOutSheet';

interface AccountCardProps {
  savedAccount: SavedAccount;
  isActive: boolean;
  onPress(): void;
}

export function AccountCard({
  savedAccount: { account, token },
  isActive,
  onPress,
}: AccountCardProps): ReactElement {
  const styles = useStyles();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const name = account.displayName || 'New notebook';
  const label = [
    name,
    account.email,
    isActive && 'current account',
    token === null && 'sign in again',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={[styles.card, isActive && styles.activeCard]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.account}>
        <Avatar name={account.displayName || account.email} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {account.email}
          </Text>
          {token === null && (
            <Text variant="captionStrong" color="warning">
              Sign in again. Your edits are safe.
            </Text>
          )}
        </View>
        {isActive && <Icon name="check" color="accent" />}
      </Touchable>
      <IconButton
        icon="log-out"
        label={`Sign out of ${account.email}`}
        variant="plain"
        iconColor="textSecondary"
        onPress={() => setIsSignOutOpen(true)}
      />
      <SignOutSheet
        account={account}
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: Spacing.sm,
    borderRadius: Radius.xl,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCard: { borderColor: colors.accent },
  account: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: 14 },
  labels: { flex: 1 },
}));
