import { countPeriodDays } from '@dayleaf/core/companion';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Retrospective } from '@/shared/api/generated';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatPeriod } from '../utils/periods';

/** The first line of a written retrospective is its opening, which holds no Markdown. */
function getSummary({ text, status }: Retrospective): string | undefined {
  if (text) return text.split('\n', 1)[0];
  return status === 'pending' ? 'Being written…' : "Couldn't be written. Open it to retry.";
}

export function RetrospectiveRow({
  retrospective,
}: {
  retrospective: Retrospective;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { today } = useToday();
  const dayCount = countPeriodDays(retrospective);
  return (
    <ListRow
      title={formatPeriod(retrospective, today)}
      subtitle={getSummary(retrospective)}
      leading={
        <View style={styles.tile}>
          <Text variant="subheading" color="accent" maxFontSizeMultiplier={1.2}>
            {dayCount}
          </Text>
          <Text variant="footnote" color="accent" maxFontSizeMultiplier={1.2}>
            {dayCount === 1 ? 'day' : 'days'}
          </Text>
        </View>
      }
      hasChevron
      onPress={() => navigation.navigate('Retrospective', { retrospectiveId: retrospective.id })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.sm,
    borderTopLeftRadius: Radius.xl,
    borderBottomRightRadius: Radius.xl,
    backgroundColor: colors.accentBackground,
  },
}));
