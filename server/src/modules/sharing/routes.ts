import type { RoutesPlugin } from '../../context';

export const sharingRoutes: RoutesPlugin = async () => {};
