import type { RoutesPlugin } from '../../context';

export const companionRoutes: RoutesPlugin = async () => {};
