import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextField';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'label' | 'autoFocus' | 'onSubmitEditing' | 'onFocus' | 'onBlur'
> {
  value: string;
  onChangeText(text: string): void;
}

/** `label` is also the placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        {...props}
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          variant="plain"
          iconColor="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingLeft: 14,
    borderRadius: Radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET },
}));
