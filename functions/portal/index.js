import { onRequest } from 'firebase-functions/https';
import { portal } from './server.js';

export const hostPortal = onRequest(portal);
