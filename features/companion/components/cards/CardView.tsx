import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenRetrospective } from '@/features/retrospectives/hooks/useOpenRetrospective';
import { formatPeriod } from '@/features/retrospectives/utils/periods';
import type { CompanionCard, RetrospectiveCard } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { useToday } from '@/shared/hooks/useToday';
import { CardNote } from './CardDetails';
import { CardFrame, type CardProps } from './CardFrame';
import { ChangeCardView } from './ChangeCardView';
import { CreateItemCardView } from './CreateItemCardView';
import { CreateRecordCardView } from './CreateRecordCardView';
import { ItemListCardView } from './ItemListCardView';

function RetrospectiveCardView({ card }: { card: RetrospectiveCard }): ReactElement {
  const { today } = useToday();
  const openRetrospective = useOpenRetrospective();
  return (
    <CardFrame
      caption={{ label: 'Retrospective', icon: 'clock', color: 'accent' }}
      title={formatPeriod(card, today)}
    >
      <Button
        label="Read the retrospective"
        icon="book-open"
        variant="tinted"
        onPress={() => openRetrospective(card)}
        style={styles.readButton}
      />
    </CardFrame>
  );
}

export function CardView({ request, card }: CardProps<CompanionCard>): ReactElement {
  switch (card.kind) {
    case 'createItem':
      return <CreateItemCardView request={request} card={card} />;
    case 'createRecord':
      return <CreateRecordCardView request={request} card={card} />;
    case 'changeItem':
    case 'chooseItem':
      return <ChangeCardView request={request} card={card} />;
    case 'itemList':
      return <ItemListCardView card={card} />;
    case 'retrospective':
      return <RetrospectiveCardView card={card} />;
    case 'notice':
      return (
        <CardFrame caption={{ label: 'Notice', icon: 'info', color: 'warning' }} title={card.title}>
          <CardNote text={card.message} />
        </CardFrame>
      );
  }
}

const styles = StyleSheet.create({ readButton: { marginVertical: 10 } });
