export { addImportRoutes } from './routes';
export type { ImportTasks, TaskOutcome } from './types';
