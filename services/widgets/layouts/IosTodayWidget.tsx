import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { TodayContent } from '@/services/platform/widgets';
import type { IosWidgetProps } from './iosWidgetProps';

export function IosTodayWidget(
  { content, theme, url }: IosWidgetProps<TodayContent>,
  { colorScheme, widgetFamily }: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !theme || !url)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Dayleaf</Text>;
  const colors = theme.colors[colorScheme ?? 'light'];
  const { heading, body, caption, small } = theme.fontSizes;
  const isSmall = widgetFamily === 'systemSmall';
  const rows = widgetFamily === 'systemLarge' ? content.rows : content.rows.slice(0, 3);

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[containerBackground(colors.surface, 'widget'), widgetURL(url)]}
    >
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={0} modifiers={[lineLimit(1), minimumScaleFactor(0.7)]}>
          <Text
            modifiers={[
              font({ size: small, weight: 'bold', design: 'rounded' }),
              foregroundStyle(colors.accent),
            ]}
          >
            {content.weekday.toUpperCase()}
          </Text>
          <Text
            modifiers={[
              font({ size: heading, weight: 'bold', design: 'rounded' }),
              foregroundStyle(colors.textPrimary),
            ]}
          >
            {content.dateLabel}
          </Text>
        </VStack>
        <Spacer minLength={4} />
        {content.totalCount > 0 && (
          <HStack
            modifiers={[
              font({ size: caption, weight: 'semibold', design: 'rounded' }),
              foregroundStyle(colors.accent),
              padding({ horizontal: 9, vertical: 4 }),
              background(colors.accentBackground, shapes.capsule()),
            ]}
          >
            <Text>{isSmall ? content.totalCount : content.totalCount + ' left'}</Text>
          </HStack>
        )}
      </HStack>
      {rows.map((row) => (
        <Link key={row.url} destination={row.url}>
          <HStack spacing={7} modifiers={[lineLimit(1), padding({ top: 10 })]}>
            <Image systemName="circle" size={body} color={colors[row.color]} />
            <Text
              modifiers={[
                font({ size: body, weight: 'medium', design: 'rounded' }),
                foregroundStyle(colors.textPrimary),
              ]}
            >
              {row.title}
            </Text>
            <Spacer minLength={0} />
            {!isSmall && (
              <Text
                modifiers={[
                  font({ size: caption, design: 'rounded' }),
                  foregroundStyle(colors[row.detailColor]),
                  fixedSize(),
                ]}
              >
                {row.detail}
              </Text>
            )}
          </HStack>
        </Link>
      ))}
      <Spacer minLength={0} />
      {rows.length === 0 && (
        <VStack alignment="leading" spacing={6}>
          <Image systemName="leaf.fill" size={heading} color={colors.accent} />
          <Text
            modifiers={[
              font({ size: body, design: 'rounded' }),
              foregroundStyle(colors.textSecondary),
            ]}
          >
            {content.message}
          </Text>
        </VStack>
      )}
    </VStack>
  );
}
