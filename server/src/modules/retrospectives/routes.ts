import type { RoutesPlugin } from '../../context';

export const retrospectiveRoutes: RoutesPlugin = async () => {};
