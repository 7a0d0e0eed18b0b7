export { addRiderDeskRoutes } from './routes';
