import { Colors } from './colors';

export const WidgetFontSize = { heading: 17, body: 14, caption: 12, small: 10 } as const;

/** An iOS widget runs outside the app and can import nothing, so it receives the theme as a prop. */
export const WIDGET_THEME = { colors: Colors, fontSizes: WidgetFontSize };
