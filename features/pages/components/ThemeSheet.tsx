import { createDocument, type DocumentNode } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import { PAPER_THEMES } from '@/shared/constants/paperThemes';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { PageThumbnail } from './PageThumbnail';

const SAMPLE_DOCUMENT = createDocument(
  'A quiet morning, a fresh page, and nowhere to be until noon.',
);
const THUMBNAIL_WIDTH = 96;

interface ThemeOptionsProps {
  selectedThemeId: string;
  /** Shown on each paper. A sample stands in for an empty page. */
  document: DocumentNode | null;
  onSelect(themeId: string): void;
}

function ThemeOptions({ selectedThemeId, document, onSelect }: ThemeOptionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Themes" style={styles.options}>
      {PAPER_THEMES.map((theme) => {
        const isSelected = theme.id === selectedThemeId;
        return (
          <Touchable
            key={theme.id}
            role="radio"
            aria-label={theme.name}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onSelect(theme.id)}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <PageThumbnail
                theme={theme}
                document={document ?? SAMPLE_DOCUMENT}
                width={THUMBNAIL_WIDTH}
                height={THUMBNAIL_WIDTH}
              />
            </View>
            <Text
              color={isSelected ? 'accent' : 'textPrimary'}
              align="center"
              style={{ fontFamily: theme.fontFamily, fontSize: theme.fontSize * 0.9 }}
            >
              {theme.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A choice applies at once and leaves the sheet open, so that the page behind it is the preview. */
export function ThemeSheet({
  isOpen,
  onClose,
  ...optionsProps
}: ThemeOptionsProps & SheetVisibility): ReactElement {
  return (
    <BottomSheet title="Theme" isOpen={isOpen} onClose={onClose}>
      <SheetBody>
        <ThemeOptions {...optionsProps} />
        <Button label="Done" onPress={onClose} />
      </SheetBody>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: Spacing.sm,
  },
  option: { width: THUMBNAIL_WIDTH + 10, gap: Spacing.xxs },
  outline: {
    padding: 3,
    borderRadius: Radius.md,
    borderTopLeftRadius: Radius.sm,
    borderBottomLeftRadius: Radius.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedOutline: { borderColor: colors.accent },
}));
