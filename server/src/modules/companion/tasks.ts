import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../../context';

export const createCompanionTasks: (context: AppContext) => TaskList = () => ({});
