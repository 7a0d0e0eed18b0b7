export { addDays } from './calendar';
export * from './stay';
