import { useState, type ReactElement } from 'react';
import { PlaceSheet } from '@/features/timeline/components/PlaceSheet';
import { formatPlace } from '@/features/timeline/utils/formatPlace';
import { FieldRow, type FieldProps } from './FieldRow';

export function PlaceField({ values, onChange }: FieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        icon="map-pin"
        label="Place"
        value={values.place && formatPlace(values.place)}
        onPress={() => setIsOpen(true)}
      />
      <PlaceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        place={values.place}
        onChange={(place) => onChange({ place })}
      />
    </>
  );
}
