import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ItemType } from '@/shared/api/generated';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { AlarmField } from './AlarmField';
import { DueField } from './DueField';
import type { FieldProps } from './FieldRow';
import { LinksField } from './LinksField';
import { PlaceField } from './PlaceField';
import { PriorityField } from './PriorityField';
import { RuleField } from './RuleField';
import { StatusField } from './StatusField';
import { TagsField } from './TagsField';

const FIELD_COMPONENTS = {
  due: DueField,
  rule: RuleField,
  alarm: AlarmField,
  priority: PriorityField,
  status: StatusField,
  tags: TagsField,
  links: LinksField,
  place: PlaceField,
};

const FIELD_ORDER: Record<ItemType, (keyof typeof FIELD_COMPONENTS)[]> = {
  todo: ['due', 'alarm', 'priority', 'status', 'tags', 'links', 'place'],
  reminder: ['due', 'alarm', 'status', 'priority', 'tags', 'links', 'place'],
  routine: ['rule', 'alarm', 'priority', 'tags', 'links', 'place', 'status'],
  event: ['due', 'place', 'tags', 'links', 'alarm', 'priority', 'status'],
  memo: ['tags', 'links', 'place', 'due', 'alarm', 'priority', 'status'],
};

export function ItemFields(props: FieldProps): ReactElement {
  return (
    <View style={useStyles().fields}>
      {FIELD_ORDER[props.values.type].map((fieldName) => {
        const Field = FIELD_COMPONENTS[fieldName];
        return <Field key={fieldName} {...props} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { borderTopWidth: 1, borderTopColor: colors.border },
}));
