export { addStaffRoutes } from './routes';
export { Staff } from './staff';
export { staffMembers, type StaffMember } from './tables';
