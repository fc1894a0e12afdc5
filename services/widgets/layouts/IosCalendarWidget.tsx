import { Circle, HStack, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { CalendarCell, CalendarContent } from '@/services/platform/widgets';
import type { IosWidgetProps } from './iosWidgetProps';

export function IosCalendarWidget(
  { content, theme, url }: IosWidgetProps<CalendarContent>,
  { colorScheme, widgetFamily }: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !theme || !url)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Dayleaf</Text>;
  const colors = theme.colors[colorScheme ?? 'light'];
  const { heading, body, caption, small } = theme.fontSizes;
  const sizes =
    widgetFamily === 'systemLarge'
      ? { title: heading, label: caption, day: body, mark: 5, gap: 3, radius: 12 }
      : { title: caption, label: small, day: small, mark: 2.5, gap: 0, radius: 4 };
  const labelModifiers = [
    font({ size: sizes.label, weight: 'medium', design: 'rounded' }),
    foregroundStyle(colors.textSecondary),
  ];

  const renderCell = (cell: CalendarCell, index: number): ReactElement => (
    <VStack
      key={index}
      spacing={sizes.gap}
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        background(
          cell.isToday ? colors.accentBackground : 'clear',
          shapes.roundedRectangle({ cornerRadius: sizes.radius }),
        ),
      ]}
    >
      <Text
        modifiers={[
          font({ size: sizes.day, weight: cell.isToday ? 'heavy' : 'medium', design: 'rounded' }),
          foregroundStyle(cell.isToday ? colors.accent : colors.textPrimary),
        ]}
      >
        {cell.label}
      </Text>
      <HStack spacing={sizes.mark / 2} modifiers={[frame({ height: sizes.mark })]}>
        {cell.markColors.map((color) => (
          <Circle
            key={color}
            modifiers={[
              frame({ width: sizes.mark, height: sizes.mark }),
              foregroundStyle(colors[color]),
            ]}
          />
        ))}
      </HStack>
    </VStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={sizes.gap * 2}
      modifiers={[
        lineLimit(1),
        minimumScaleFactor(0.7),
        containerBackground(colors.surface, 'widget'),
        widgetURL(url),
      ]}
    >
      <Text
        modifiers={[
          font({ size: sizes.title, weight: 'bold', design: 'rounded' }),
          foregroundStyle(colors.accent),
        ]}
      >
        {content.title}
      </Text>
      <HStack spacing={0} modifiers={labelModifiers}>
        {content.weekdayLabels.map((label, index) => (
          <Text key={index} modifiers={[frame({ maxWidth: Infinity })]}>
            {label}
          </Text>
        ))}
      </HStack>
      {content.weeks.map((week, index) => (
        <HStack key={index} spacing={0}>
          {week.map(renderCell)}
        </HStack>
      ))}
      {content.message !== '' && <Text modifiers={labelModifiers}>{content.message}</Text>}
    </VStack>
  );
}
