import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Markdown, {
  hasParents,
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import type { TextVariant } from '@/shared/constants/typography';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const BODY_LINE_HEIGHT = 24;

// Only the syntax that the server writes is enabled. Links, images and HTML stay plain text.
const markdownParser = MarkdownIt('zero').enable([
  'heading',
  'list',
  'blockquote',
  'emphasis',
  'escape',
]);

function getTextVariant(parents: ASTNode[]): TextVariant {
  const [block] = parents;
  if (block?.type.startsWith('heading')) return 'heading';
  if (hasParents(parents, 'blockquote')) return 'handwriting';
  const isOpeningParagraph = block?.index === 0 && !hasParents(parents, 'list_item');
  return isOpeningParagraph ? 'subheading' : 'body';
}

function createBlockRule(style?: ViewStyle): RenderFunction {
  return function renderBlock({ key }, children) {
    return (
      <View key={key} style={style}>
        {children}
      </View>
    );
  };
}

function createRules(styles: ReturnType<typeof useStyles>): RenderRules {
  return {
    body: createBlockRule(styles.body),
    heading2: createBlockRule(styles.heading),
    blockquote: createBlockRule(styles.quotation),
    bullet_list: createBlockRule(styles.list),
    paragraph: createBlockRule(),
    list_item: ({ key }, children) => (
      <View key={key} style={styles.listItem}>
        <View style={styles.bullet} />
        <View style={styles.listItemContent}>{children}</View>
      </View>
    ),
    textgroup: ({ key }, children, parents) => {
      const variant = getTextVariant(parents);
      return (
        <Text
          key={key}
          selectable
          role={variant === 'heading' ? 'heading' : undefined}
          variant={variant}
          style={variant === 'body' && styles.bodyText}
        >
          {children}
        </Text>
      );
    },
    strong: ({ key }, children) => (
      <Text key={key} variant="bodyStrong" color="accent" style={styles.bodyText}>
        {children}
      </Text>
    ),
    text: ({ content }) => content,
  };
}

export function RetrospectiveText({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={markdownParser} rules={createRules(useStyles())}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { gap: Spacing.md },
  bodyText: { lineHeight: BODY_LINE_HEIGHT },
  heading: {
    marginTop: Spacing.md,
    paddingTop: Spacing.xxl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  quotation: {
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    borderRadius: Radius.md,
    backgroundColor: colors.warningBackground,
  },
  list: { gap: Spacing.sm },
  listItem: { flexDirection: 'row', gap: Spacing.md },
  listItemContent: { flex: 1 },
  bullet: {
    width: 9,
    height: 9,
    marginTop: Spacing.sm,
    borderTopLeftRadius: Radius.sm,
    borderBottomRightRadius: Radius.sm,
    backgroundColor: colors.accent,
  },
}));
