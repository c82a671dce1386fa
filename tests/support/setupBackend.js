import { db } from '../../functions/lib/admin.js';
import { closeClients } from '../../scripts/lib/client.js';
import './setupUnit.js';

afterAll(async () => {
  await closeClients();
  await db().terminate();
});
