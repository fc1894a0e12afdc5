import { MAX_LET_GO_REASON_LENGTH } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TodoDecision } from '@/services/commands/dayClosing';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { playLightHaptic } from '@/shared/utils/haptics';

interface TodoDecisionRowProps {
  title: string;
  /** Set when the to-do was due before the day being closed. */
  overdueLabel?: string;
  nextDayName: string;
  decision: TodoDecision;
  onChange(decision: TodoDecision): void;
}

export function TodoDecisionRow({
  title,
  overdueLabel,
  nextDayName,
  decision,
  onChange,
}: TodoDecisionRowProps): ReactElement {
  const styles = useStyles();
  const options: { action: TodoDecision['action']; label: string; icon: IconName }[] = [
    { action: 'done', label: 'Done', icon: 'check' },
    { action: 'move', label: `Move to ${nextDayName}`, icon: 'sunrise' },
    { action: 'letGo', label: 'Let go', icon: 'wind' },
  ];

  /** Choosing the selected action again leaves the to-do open. A typed reason is kept either way. */
  function toggleAction(action: TodoDecision['action']): void {
    playLightHaptic();
    onChange({ ...decision, action: action === decision.action ? undefined : action });
  }

  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <Text variant="bodyMedium" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {overdueLabel !== undefined && (
          <Text variant="caption" color="danger">
            {overdueLabel}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={title} style={styles.track}>
        {options.map(({ action, label, icon }) => {
          const isSelected = action === decision.action;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={action}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => toggleAction(action)}
              style={styles.option}
            >
              {isSelected && <View style={styles.selection} />}
              <Icon name={icon} size={15} color={color} />
              <Text variant="label" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {decision.action === 'letGo' && (
        <TextField
          label="Reason (optional)"
          placeholder="A note for when you look back"
          maxLength={MAX_LET_GO_REASON_LENGTH}
          enterKeyHint="done"
          value={decision.reason ?? ''}
          onChangeText={(reason) => onChange({ ...decision, reason })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  title: { flex: 1 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET + 2,
    paddingHorizontal: Spacing.md,
  },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: Radius.sm + 1,
    backgroundColor: colors.primary,
  },
}));
