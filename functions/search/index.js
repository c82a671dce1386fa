export { searchPlayers } from './searchPlayers.js';
export { spreadListing } from './spreadListing.js';
