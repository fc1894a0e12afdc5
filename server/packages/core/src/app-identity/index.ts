// app.config.ts cannot import TypeScript, so it repeats these values. `npm run check:native` compares them.

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.dayleaf.notebook';

export const APP_SCHEME = 'dayleaf';

/** The server paths that open in the app where it is installed: public boards. */
export const APP_LINK_PATH_PREFIX = '/p/';
