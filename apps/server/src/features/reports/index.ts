export { addReportRoutes } from './routes';
