import { getCalendarDate, MAX_TITLE_LENGTH } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextField';
import { Spacing } from '@/shared/constants/layout';
import type { PaperTheme } from '@/shared/constants/paperThemes';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import type { PageEditorState } from '../hooks/usePageEditor';

const TITLE_SCALE = 1.6;
const TITLE_LINE_HEIGHT = 44;

interface PageHeadingProps {
  pageEditor: PageEditorState;
  theme: PaperTheme;
  /** Undefined for a page that is not saved yet. */
  createdAt: string | undefined;
}

export function PageHeading({ pageEditor, theme, createdAt }: PageHeadingProps): ReactElement {
  const { draft, bodyEditor, saveChanges, setIsTitleFocused } = pageEditor;
  const { today, timeZone } = useToday();
  const date = createdAt ? getCalendarDate(new Date(createdAt), timeZone) : today;
  const titleStyle = {
    fontFamily: theme.boldFontFamily ?? theme.fontFamily,
    fontSize: theme.fontSize * TITLE_SCALE,
    lineHeight: TITLE_LINE_HEIGHT,
    color: theme.textColor,
  };

  return (
    <View
      style={[styles.heading, { paddingLeft: theme.paddingLeft, paddingRight: theme.paddingRight }]}
    >
      <Text variant="overline" style={{ color: theme.mutedColor }}>
        {formatDate(date, 'longWithYear')}
      </Text>
      <View>
        {/* Sizes the input to its wrapped text, also when only the font changes. */}
        <Text aria-hidden style={[titleStyle, styles.sizer]}>
          {`${draft.title} `}
        </Text>
        <TextInput
          label="Page title"
          placeholder="Title"
          placeholderTextColor={theme.mutedColor}
          value={draft.title}
          maxLength={MAX_TITLE_LENGTH}
          multiline
          scrollEnabled={false}
          blurOnSubmit
          enterKeyHint="next"
          style={[titleStyle, StyleSheet.absoluteFill]}
          onChangeText={(title) => saveChanges({ title: title.replace(/[\r\n]+/g, ' ') })}
          onSubmitEditing={bodyEditor.focusBody}
          onFocus={() => setIsTitleFocused(true)}
          onBlur={() => setIsTitleFocused(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: Spacing.xs, paddingVertical: Spacing.sm },
  sizer: { opacity: 0 },
});
