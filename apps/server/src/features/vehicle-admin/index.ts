export { addVehicleAdminRoutes } from './routes';
