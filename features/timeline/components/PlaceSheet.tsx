import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { Place } from '@/shared/api/generated';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Chip } from '@/shared/components/Chip';
import { FormButtons } from '@/shared/components/FormButtons';
import { FormTextField } from '@/shared/components/FormTextField';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { Spacing } from '@/shared/constants/layout';
import { formatCoordinates } from '../utils/formatPlace';
import { openInMaps } from '../utils/openInMaps';
import { parseCoordinates } from '../utils/parseCoordinates';

interface PlaceSheetProps extends SheetVisibility {
  place: Place | null;
  onChange(place: Place | null): void;
}

const placeFormSchema = z.object({
  label: z.string().trim().max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  coordinates: z.string().transform((text, context) => {
    const result = parseCoordinates(text);
    if ('coordinates' in result) return result.coordinates;
    context.addIssue(result.error);
    return z.NEVER;
  }),
});

/** Saving or removing the place closes the sheet. Text typed before a dismissal is there when it reopens. */
export function PlaceSheet({ isOpen, onClose, place, onChange }: PlaceSheetProps): ReactElement {
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(placeFormSchema),
    values: {
      label: place?.label ?? '',
      coordinates: place ? `${place.lat}, ${place.lng}` : '',
    },
  });
  const label = useWatch({ control, name: 'label' });
  const coordinates = useController({ control, name: 'coordinates' });
  const result = parseCoordinates(coordinates.field.value);
  const draftPlace =
    'coordinates' in result ? { ...result.coordinates, label: label.trim() } : null;

  function applyPlace(newPlace: Place | null): void {
    onClose();
    onChange(newPlace);
  }

  async function pasteCoordinates(): Promise<void> {
    // iOS rejects when the user declines its paste prompt.
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '') setError('coordinates', { message: 'There is nothing to paste.' });
    else setValue('coordinates', text.trim(), { shouldValidate: true });
  }

  const submitForm = handleSubmit((values) =>
    applyPlace({ ...values.coordinates, label: values.label }),
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Place">
      <SheetBody>
        <FormTextField
          control={control}
          name="label"
          label="Place name"
          placeholder="Lisbon"
          autoCapitalize="words"
        />
        <View style={styles.coordinates}>
          <TextField
            label="Coordinates"
            placeholder="38.71, -9.14"
            value={coordinates.field.value}
            error={coordinates.fieldState.error?.message}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={(text) =>
              setValue('coordinates', text, { shouldValidate: coordinates.fieldState.invalid })
            }
            onSubmitEditing={() => submitForm()}
          />
          {!coordinates.fieldState.invalid && (
            <Text variant="detail" color={draftPlace ? 'accent' : 'textSecondary'}>
              {draftPlace
                ? formatCoordinates(draftPlace)
                : 'Drop a pin in your map app, then copy its coordinates.'}
            </Text>
          )}
          <View style={styles.row}>
            <Chip label="Paste" icon="clipboard" onPress={pasteCoordinates} />
            {draftPlace && (
              <Chip label="Open in Maps" icon="navigation" onPress={() => openInMaps(draftPlace)} />
            )}
          </View>
        </View>
        <FormButtons
          subject="place"
          onSave={submitForm}
          destructiveAction={place && { label: 'Remove', onPress: () => applyPlace(null) }}
        />
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  coordinates: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
});
