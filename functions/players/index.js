export { createProfile } from './createProfile.js';
export { updateProfile } from './updateProfile.js';
