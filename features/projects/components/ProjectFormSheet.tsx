import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { ProjectColor } from '@/shared/api/generated';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { PROJECT_COLORS, PROJECT_SHADES } from '@/shared/constants/projectColors';

const projectFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give the project a title.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  color: z.enum(PROJECT_COLORS),
});

export type ProjectFormValues = z.infer<typeof projectFormSchema>;

interface ProjectFormProps {
  initialValues: ProjectFormValues;
  submitLabel: string;
  /** Resolving to false keeps the sheet open. */
  onSubmit(values: ProjectFormValues): Promise<boolean>;
  onClose(): void;
  /** Further fields, above the button. */
  children?: ReactNode;
}

function ColorPicker({
  selectedColor,
  onSelect,
}: {
  selectedColor: ProjectColor;
  onSelect(color: ProjectColor): void;
}): ReactElement {
  return (
    <View>
      <Text variant="label" color="textSecondary">
        Colour
      </Text>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {PROJECT_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={PROJECT_SHADES[color].label}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={styles.swatchTarget}
          >
            <View style={[styles.swatch, { backgroundColor: PROJECT_SHADES[color].pocket[0] }]}>
              {color === selectedColor && <Icon name="check" size={18} color="onPrimary" />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function ProjectForm({
  initialValues,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: ProjectFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: initialValues,
  });
  const color = useController({ control, name: 'color' });
  const { isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(async (values) => {
    if (await onSubmit(values)) onClose();
  });

  return (
    <SheetBody>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="A trip, a goal, a piece of work"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ColorPicker selectedColor={color.field.value} onSelect={color.field.onChange} />
      {children}
      <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={submitForm} />
    </SheetBody>
  );
}

export function ProjectFormSheet({
  isOpen,
  title,
  ...formProps
}: ProjectFormProps & SheetVisibility & { title: string }): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <ProjectForm {...formProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Eight 44-point targets need most of the gutters on a 360-point screen.
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    maxWidth: 420,
    marginHorizontal: -Spacing.md,
  },
  swatchTarget: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 6 },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill },
});
