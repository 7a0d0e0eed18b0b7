export { addGbfsRoutes } from './routes';
