export { LiveMap } from './live-map';
export { addMapRoutes } from './routes';
