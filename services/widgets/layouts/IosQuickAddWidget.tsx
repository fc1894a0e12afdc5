import { Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { QuickAddContent } from '@/services/platform/widgets';
import type { IosWidgetProps } from './iosWidgetProps';

export function IosQuickAddWidget(
  { content, theme, url }: IosWidgetProps<QuickAddContent>,
  { colorScheme }: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !theme || !url)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Dayleaf</Text>;
  const colors = theme.colors[colorScheme ?? 'light'];
  const { heading, caption } = theme.fontSizes;

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: 'leading' }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(url),
      ]}
    >
      <Image systemName="plus.circle.fill" size={48} color={colors.accent} />
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ size: heading, weight: 'bold', design: 'rounded' }),
          foregroundStyle(colors.textPrimary),
        ]}
      >
        Quick add
      </Text>
      <Text
        modifiers={[
          font({ size: caption, design: 'rounded' }),
          foregroundStyle(colors.textSecondary),
        ]}
      >
        {content.isSignedIn ? 'To-do, reminder or memo' : 'Sign in to start'}
      </Text>
    </VStack>
  );
}
