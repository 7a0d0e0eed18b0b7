export { contactOf, readContact, readEmail, type Contact } from './contact';
export { findOrCreateRider, findRider } from './enrol';
export { lockLiveRider, lockRider } from './lock';
export { riderRecords } from './rider-data';
export { searchRiders } from './search';
export { users, type Rider } from './tables';
export { updateRider, type RiderChanges } from './update';
