import { getRequiredPermission } from '@dayleaf/core/companion';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsDate, type Proposal } from '@/services/companion/proposals';
import type { CompanionCard } from '@/shared/api/generated';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Spacing } from '@/shared/constants/layout';
import { useCardCommands } from '../../hooks/useCardCommands';
import { usePermissions } from '../../hooks/usePermissions';
import type { CardProps } from './CardFrame';
import { ResolutionRow } from './ResolutionRow';

const SUGGESTION_MESSAGES = {
  createItems: 'Suggestion only. Creating items is turned off.',
  editItems: 'Suggestion only. Editing items is turned off.',
  deleteItems: 'Suggestion only. Deleting items is turned off.',
};

interface ProposalFooterProps extends CardProps<CompanionCard> {
  /** What Accept applies. Undefined while a choice has no selection. */
  proposal: Proposal | undefined;
  /** Why the card can no longer be accepted. */
  unavailableMessage?: string;
  onPickDate(): void;
  /** Opens what the card created or changed. */
  onOpen?(): void;
}

/** Discard and Accept, or what stands in their place. */
export function ProposalFooter({
  request,
  card,
  proposal,
  unavailableMessage,
  onPickDate,
  onOpen,
}: ProposalFooterProps): ReactElement {
  const navigation = useNavigation();
  const { acceptProposals, setDiscarded } = useCardCommands(request);
  const { data: permissions } = usePermissions();
  const permission = getRequiredPermission(card);
  const suggestionMessage =
    permission && permissions?.[permission] === false ? SUGGESTION_MESSAGES[permission] : undefined;
  const message = unavailableMessage ?? suggestionMessage;

  const resolution = request.cardResolutions[card.id];
  if (resolution) {
    const onPress = resolution === 'accepted' ? onOpen : () => setDiscarded(card.id, false);
    return <ResolutionRow resolution={resolution} onPress={onPress} />;
  }

  function renderMainButton(): ReactElement | null {
    if (unavailableMessage || !permissions) return null;
    if (suggestionMessage)
      return (
        <Button
          label="Permissions"
          variant="tinted"
          onPress={() => navigation.navigate('CompanionSettings')}
          style={styles.button}
        />
      );
    if (proposal && needsDate(proposal))
      return <Button label="Pick a date" onPress={onPickDate} style={styles.button} />;
    return (
      <Button
        label="Accept"
        isDisabled={!proposal}
        onPress={() => proposal && acceptProposals([proposal])}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.footer}>
      {message ? <Banner icon={unavailableMessage ? 'trash-2' : 'lock'} message={message} /> : null}
      <View style={styles.buttons}>
        <Button
          label="Discard"
          variant="secondary"
          onPress={() => setDiscarded(card.id, true)}
          style={styles.button}
        />
        {renderMainButton()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: Spacing.sm, paddingTop: Spacing.xs, paddingBottom: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
