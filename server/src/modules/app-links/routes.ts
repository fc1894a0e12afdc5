import type { RoutesPlugin } from '../../context';

export const appLinkRoutes: RoutesPlugin = async () => {};
