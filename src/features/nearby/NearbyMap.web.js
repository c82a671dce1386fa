export { Radar as NearbyMap } from './Radar.js';
