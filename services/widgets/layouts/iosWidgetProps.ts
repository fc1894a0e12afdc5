import type { WIDGET_THEME } from '@/shared/constants/widgetTheme';

/**
 * Babel turns a function with the 'widget' directive into source text, which the widget extension
 * evaluates with @expo/ui's exports as globals. It can use nothing else from module scope, and
 * no syntax that Babel compiles to a helper, such as spread or array destructuring.
 *
 * WidgetKit renders its placeholder without props.
 */
export interface IosWidgetProps<Content> {
  content?: Content;
  theme?: typeof WIDGET_THEME;
  url?: string;
}
