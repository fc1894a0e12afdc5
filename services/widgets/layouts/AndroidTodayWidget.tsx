'use no memo';
import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { TodayContent, WidgetRow } from '@/services/platform/widgets';
import { AppUrls } from '@/shared/constants/appLinks';
import type { ThemeColors } from '@/shared/constants/colors';
import { Radius, Spacing } from '@/shared/constants/layout';
import { LEAF_MARK } from '@/shared/constants/leafMark';
import {
  FILL_WIDTH_STYLE,
  ROW_STYLE,
  toHexColor,
  WidgetFrame,
  WidgetText,
  type AndroidWidgetProps,
} from './AndroidWidgetParts';

/** With the frame's padding. */
const HEADER_HEIGHT = 64;
const ROW_HEIGHT = 32;
const MIN_WIDTH_FOR_DETAILS = 220;

function createLeafSvg({ accent, surface }: ThemeColors): string {
  const { leaf, vein, stem } = LEAF_MARK;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="24 24 58 58" fill="none" stroke-width="4" stroke-linecap="round">
    <path d="${leaf.d}" fill="${accent}"/><path d="${vein.d}" stroke="${surface}"/><path d="${stem.d}" stroke="${accent}"/>
  </svg>`;
}

interface TodayRowProps {
  row: WidgetRow;
  colors: ThemeColors;
  showsDetail: boolean;
}

function TodayRow({ row, colors, showsDetail }: TodayRowProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={`${row.title} ${row.detail}`}
      style={{ ...ROW_STYLE, height: ROW_HEIGHT, flexGap: Spacing.sm }}
    >
      <FlexWidget
        style={{
          width: 15,
          height: 15,
          borderRadius: Radius.sm,
          borderWidth: 2,
          borderColor: toHexColor(colors[row.color]),
        }}
      />
      <FlexWidget style={FILL_WIDTH_STYLE}>
        <WidgetText text={row.title} color={colors.textPrimary} size="body" />
      </FlexWidget>
      {showsDetail && (
        <WidgetText text={row.detail} color={colors[row.detailColor]} size="caption" />
      )}
    </FlexWidget>
  );
}

export function AndroidTodayWidget({
  content,
  colors,
  width,
  height,
}: AndroidWidgetProps<TodayContent>): ReactElement {
  const { weekday, dateLabel, totalCount, message } = content;
  const isWide = width >= MIN_WIDTH_FOR_DETAILS;
  const rows = content.rows.slice(
    0,
    Math.max(1, Math.floor((height - HEADER_HEIGHT) / ROW_HEIGHT)),
  );
  const summary = totalCount > 0 ? `${totalCount} left` : message;

  return (
    <WidgetFrame colors={colors} url={AppUrls.home} label={`${weekday}, ${dateLabel}. ${summary}`}>
      <FlexWidget style={{ ...ROW_STYLE, marginBottom: Spacing.xs }}>
        <FlexWidget style={FILL_WIDTH_STYLE}>
          <WidgetText text={weekday.toUpperCase()} color={colors.accent} size="small" isBold />
          <WidgetText text={dateLabel} color={colors.textPrimary} size="heading" isBold />
        </FlexWidget>
        {totalCount > 0 && (
          <FlexWidget
            style={{
              paddingHorizontal: 10,
              paddingVertical: Spacing.xs,
              borderRadius: Radius.md,
              backgroundColor: toHexColor(colors.accentBackground),
            }}
          >
            <WidgetText
              text={isWide ? summary : String(totalCount)}
              color={colors.accent}
              size="caption"
              isBold
            />
          </FlexWidget>
        )}
      </FlexWidget>
      {rows.map((row) => (
        <TodayRow key={row.url} row={row} colors={colors} showsDetail={isWide} />
      ))}
      {rows.length === 0 && (
        <FlexWidget style={{ flex: 1, justifyContent: 'flex-end', flexGap: Spacing.xs }}>
          <SvgWidget svg={createLeafSvg(colors)} style={{ width: 22, height: 22 }} />
          <WidgetText text={message} color={colors.textSecondary} size="body" maxLines={2} />
        </FlexWidget>
      )}
    </WidgetFrame>
  );
}
