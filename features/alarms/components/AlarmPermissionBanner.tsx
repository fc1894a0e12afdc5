import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlarmRestriction } from '@/services/platform/alarms';
import { Banner } from '@/shared/components/Banner';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useAlarmRestrictions } from '../hooks/useAlarmRestrictions';

const RESTRICTION_MESSAGES: Record<AlarmRestriction, string> = {
  notifications: "Notifications are off, so alarms won't ring.",
  exactAlarms: 'Exact alarms are off, so alarms may ring late.',
  silentMode: "Alarms can't ring while your phone is on silent.",
  sound: "Sound is off for Dayleaf, so you won't hear alarms.",
};

/** Names each system setting that stands in an alarm's way. Renders nothing when there is none. */
export function AlarmPermissionBanner(): ReactElement | null {
  const { restrictions, openSettings } = useAlarmRestrictions();
  if (restrictions.length === 0) return null;
  return (
    <View style={styles.banners}>
      {restrictions.map((restriction) => (
        <Banner
          key={restriction}
          tone="warning"
          icon={restriction === 'exactAlarms' ? 'clock' : 'bell-off'}
          message={RESTRICTION_MESSAGES[restriction]}
          action={{ label: 'Settings', onPress: () => openSettings(restriction) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: Spacing.sm, paddingHorizontal: GUTTER, paddingVertical: Spacing.sm },
});
