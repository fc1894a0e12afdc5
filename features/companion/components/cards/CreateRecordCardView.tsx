import { formatRecordValue } from '@dayleaf/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { useRecordFields } from '@/features/records/hooks/useRecordQueries';
import { isCardResolved } from '@/services/companion/proposals';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { CreateRecordCard, RecordValueDraft } from '@/shared/api/generated';
import { DatePickerSheet } from '@/shared/components/DatePicker';
import { CATEGORY_APPEARANCE } from '@/shared/constants/categoryAppearance';
import { getDeviceLocale } from '@/shared/utils/deviceLocale';
import { useCardCommands } from '../../hooks/useCardCommands';
import { DueChips, ValueChip, ValueRow } from './CardDetails';
import { CardFrame, type CardProps } from './CardFrame';
import { ProposalFooter } from './ProposalFooter';
import { RecordValuesSheet } from './RecordValuesSheet';

export function CreateRecordCardView({ request, card }: CardProps<CreateRecordCard>): ReactElement {
  const navigation = useNavigation();
  const weekStartsOn = useWeekStart();
  const { editCard } = useCardCommands(request);
  const sheets = useSheetState<'date' | 'values'>();
  const isEditable = !isCardResolved(request, card.id);
  const fields = useRecordFields().data?.filter(({ id }) =>
    card.values.some(({ fieldId }) => fieldId === id),
  );
  const hasDeletedField = fields !== undefined && fields.length < card.values.length;
  const openDatePicker = (): void => sheets.openSheet('date');

  function formatValue(draft: RecordValueDraft): string {
    const valueText = formatRecordValue(draft, draft.value, getDeviceLocale());
    return card.values.length > 1 ? `${draft.name}: ${valueText}` : valueText;
  }

  return (
    <CardFrame
      caption={{ ...CATEGORY_APPEARANCE.record, label: 'Add record' }}
      title={card.values.map(({ name }) => name).join(', ')}
    >
      <ValueRow>
        {card.values.map((draft) => (
          <ValueChip
            key={draft.fieldId}
            label={formatValue(draft)}
            color="textPrimary"
            onPress={isEditable && fields?.length ? () => sheets.openSheet('values') : undefined}
          />
        ))}
        <DueChips date={card.date} time={null} onPress={isEditable ? openDatePicker : undefined} />
      </ValueRow>
      <ProposalFooter
        request={request}
        card={card}
        proposal={card}
        unavailableMessage={hasDeletedField ? 'This field has since been deleted.' : undefined}
        onPickDate={openDatePicker}
        onOpen={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Notebook', params: { section: 'records' } },
            { pop: true },
          )
        }
      />
      <DatePickerSheet
        {...sheets.getVisibility('date')}
        title="Date"
        selectedDate={card.date}
        weekStartsOn={weekStartsOn}
        onSelect={(date) => editCard({ ...card, date })}
      />
      <RecordValuesSheet
        {...sheets.getVisibility('values')}
        card={card}
        fields={fields ?? []}
        onChange={(values) => editCard({ ...card, values })}
      />
    </CardFrame>
  );
}
