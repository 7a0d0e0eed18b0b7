export { addProfileRoutes } from './routes';
