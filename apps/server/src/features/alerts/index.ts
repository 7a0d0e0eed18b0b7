export { type Alerts, createAlerts, type TripAlert } from './alerts';
export { ConditionWatch } from './conditions';
export { addAlertRoutes } from './routes';
