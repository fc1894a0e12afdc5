'use no memo';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { CalendarCell, CalendarContent } from '@/services/platform/widgets';
import { AppUrls } from '@/shared/constants/appLinks';
import type { ThemeColors } from '@/shared/constants/colors';
import { Radius, Spacing } from '@/shared/constants/layout';
import {
  FILL_WIDTH_STYLE,
  ROW_STYLE,
  toHexColor,
  WidgetFrame,
  WidgetText,
  type AndroidWidgetProps,
} from './AndroidWidgetParts';

const MARK_SIZE = 4;

function DayCell({ cell, colors }: { cell: CalendarCell; colors: ThemeColors }): ReactElement {
  return (
    <FlexWidget
      style={{
        ...FILL_WIDTH_STYLE,
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radius.md,
        backgroundColor: toHexColor(cell.isToday ? colors.accentBackground : colors.surface),
      }}
    >
      <WidgetText
        text={cell.label}
        color={cell.isToday ? colors.accent : colors.textPrimary}
        size="body"
        isBold={cell.isToday}
      />
      <FlexWidget style={{ flexDirection: 'row', height: MARK_SIZE, flexGap: Spacing.xxs }}>
        {cell.markColors.map((color) => (
          <FlexWidget
            key={color}
            style={{
              width: MARK_SIZE,
              height: MARK_SIZE,
              borderRadius: MARK_SIZE / 2,
              backgroundColor: toHexColor(colors[color]),
            }}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export function AndroidCalendarWidget({
  content,
  colors,
}: AndroidWidgetProps<CalendarContent>): ReactElement {
  const { title, weekdayLabels, weeks, message } = content;
  return (
    <WidgetFrame colors={colors} url={AppUrls.calendar} label={`Calendar, ${title}. ${message}`}>
      <WidgetText text={title} color={colors.accent} size="heading" isBold />
      {message !== '' && <WidgetText text={message} color={colors.textSecondary} size="caption" />}
      <FlexWidget style={{ ...ROW_STYLE, marginTop: Spacing.sm, marginBottom: Spacing.xs }}>
        {weekdayLabels.map((label, index) => (
          <FlexWidget key={index} style={{ ...FILL_WIDTH_STYLE, alignItems: 'center' }}>
            <WidgetText text={label} color={colors.textSecondary} size="caption" />
          </FlexWidget>
        ))}
      </FlexWidget>
      {weeks.map((week, weekIndex) => (
        <FlexWidget key={weekIndex} style={{ ...ROW_STYLE, flex: 1, height: 0 }}>
          {week.map((cell, index) => (
            <DayCell key={index} cell={cell} colors={colors} />
          ))}
        </FlexWidget>
      ))}
    </WidgetFrame>
  );
}
