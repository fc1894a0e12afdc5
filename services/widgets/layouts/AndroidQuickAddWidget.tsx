'use no memo';
import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';
import type { QuickAddContent } from '@/services/platform/widgets';
import { AppUrls } from '@/shared/constants/appLinks';
import { toHexColor, WidgetFrame, WidgetText, type AndroidWidgetProps } from './AndroidWidgetParts';

export function AndroidQuickAddWidget({
  content,
  colors,
}: AndroidWidgetProps<QuickAddContent>): ReactElement {
  const label = content.isSignedIn ? 'Add' : 'Sign in';
  return (
    <WidgetFrame
      colors={colors}
      url={AppUrls.quickAdd}
      label={`${label} to Dayleaf`}
      style={{
        paddingHorizontal: 0,
        paddingVertical: 0,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: toHexColor(colors.primary),
      }}
    >
      <SvgWidget
        svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M12 5v14M5 12h14" stroke="${colors.onPrimary}" stroke-width="2" stroke-linecap="round"/></svg>`}
        style={{ width: 28, height: 28 }}
      />
      <WidgetText text={label} color={colors.onPrimary} size="caption" isBold />
    </WidgetFrame>
  );
}
