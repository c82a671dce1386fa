import { onlineManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { refusal } from './errors.js';

// A court often has one bar of signal, where requests hang rather than fail.
const PATIENCE_MS = 8000;

/** Runs one exchange with the server, and gives up at once when offline or soon when stalled. */
export async function request(exchange, milliseconds = PATIENCE_MS) {
  if (!onlineManager.isOnline()) throw refusal('offline');
  return pTimeout(exchange(), { milliseconds, message: refusal('timeout') });
}
