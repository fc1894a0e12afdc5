import { formatCount, getCalendarDate } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectGlyph } from '@/features/projects/components/ProjectGlyph';
import { acceptProjectOffer } from '@/services/sharing/projectSharing';
import { declineTransfer, type IncomingTransfer } from '@/shared/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { Text } from '@/shared/components/Text';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { showToast } from '@/shared/utils/toast';
import { reloadIncomingTransfers } from '../hooks/useIncomingTransfers';
import { useSharingRequest } from '../hooks/useSharingRequest';
import { OFFER_REFUSALS } from '../utils/refusalMessages';

function TransferSummary({ transfer }: { transfer: IncomingTransfer }): ReactElement {
  const styles = useStyles();
  const { today, timeZone } = useToday();
  const { sender, project, createdAt } = transfer;
  return (
    <>
      <View accessible style={styles.row}>
        <Avatar name={sender.displayName || sender.email} />
        <View style={styles.labels}>
          <Text variant="bodyMedium">{sender.displayName || 'Someone'} offers you</Text>
          <Text variant="caption" color="textSecondary">
            {sender.email} · {formatRelativeDate(getCalendarDate(createdAt, timeZone), today)}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <ProjectGlyph color={project.color} size={40} />
        <View style={styles.labels}>
          <Text role="heading" variant="subheading" numberOfLines={3}>
            {project.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatCount(project.sheetCount, 'sheet')} · {formatCount(project.itemCount, 'item')}
          </Text>
        </View>
      </View>
    </>
  );
}

/** Key it by the offer, whose requests it tracks. */
export function TransferCard({ transfer }: { transfer: IncomingTransfer }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);
  const { id, sender, project } = transfer;

  const acceptance = useSharingRequest(async (session) => {
    const projectId = await acceptProjectOffer(session, id).finally(() =>
      reloadIncomingTransfers(session.queryClient),
    );
    showToast(`${project.title} is yours now`, {
      label: 'Open',
      onPress: () => navigation.navigate('Project', { projectId }),
    });
  }, OFFER_REFUSALS);

  const refusal = useSharingRequest(async ({ apiClient, queryClient }) => {
    await declineTransfer({ client: apiClient, path: { id } }).finally(() =>
      reloadIncomingTransfers(queryClient),
    );
    showToast('Offer declined');
  }, OFFER_REFUSALS);

  return (
    <View style={styles.card}>
      <TransferSummary transfer={transfer} />
      <View style={styles.buttons}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${project.title}`}
          variant="secondary"
          isDisabled={acceptance.isPending}
          isLoading={refusal.isPending}
          onPress={() => setIsConfirmingDecline(true)}
          style={styles.button}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${project.title}`}
          isDisabled={refusal.isPending}
          isLoading={acceptance.isPending}
          onPress={acceptance.sendRequest}
          style={styles.button}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingDecline}
        onClose={() => setIsConfirmingDecline(false)}
        title={`Decline ${project.title}?`}
        message={`${sender.displayName || sender.email} keeps the project, and can offer it again.`}
        confirmLabel="Decline offer"
        cancelLabel="Not now"
        onConfirm={refusal.sendRequest}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: Spacing.lg,
    marginHorizontal: GUTTER,
    marginTop: Spacing.md,
    padding: Spacing.lg,
    borderRadius: Radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  labels: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1 },
}));
