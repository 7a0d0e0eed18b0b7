import type { BoxProfileData } from './api';

export const readsLockAlike = (a: BoxProfileData['lock'], b: BoxProfileData['lock']): boolean =>
  a.id === b.id && a.lockedValue === b.lockedValue;

/** Whether a vehicle that passed its check under one profile must be checked again under the other. */
export const changesLock = (a: BoxProfileData, b: BoxProfileData): boolean =>
  a.commands.lock !== b.commands.lock ||
  a.commands.unlock !== b.commands.unlock ||
  !readsLockAlike(a.lock, b.lock);
