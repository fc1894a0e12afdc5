import type { AppContext } from '../../context';

export const purgeExpiredTrash: (context: AppContext) => Promise<void> = async () => {};
