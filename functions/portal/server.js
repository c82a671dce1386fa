import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import express from 'express';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { asRefusal, invalid, notFound } from '../lib/refusals.js';
import { id, parseInput } from '../lib/schemas.js';
import { listHosted, readHosted } from '../tournaments/hostViews.js';
import { ACTIONS } from './actions.js';
import { homePage } from './pages/home.js';
import { refusalPage } from './pages/layout.js';
import { tournamentPage } from './pages/tournament.js';
import { openSession, requireHostId } from './session.js';
import { describeRefusal } from './words.js';

// The portal's address differs between the emulator and a deploy, so every route is one segment deep
// and every link is relative. Files are found from functions/, where a function runs.

const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const FONTS = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  wordmark: '@expo-google-fonts/cinzel/700Bold/Cinzel_700Bold.ttf',
  numbers: '@expo-google-fonts/rajdhani/700Bold/Rajdhani_700Bold.ttf',
};

/** Another site's form can't send JSON, and its script may not, so this also stops forged requests. */
function inputOf(request, fields) {
  if (!request.is('json')) throw invalid('invalid-field', { field: 'request' });
  return parseInput(z.object(fields), request.body);
}

function refuse(error, request, response, next) {
  const refusal = asRefusal(error);
  if (!(refusal instanceof HttpsError)) return next(error);
  const message = describeRefusal(refusal.details);
  response.status(refusal.httpErrorCode.status);
  response.send(request.method === 'GET' ? refusalPage(message) : { ...refusal.details, message });
}

export const portal = express().disable('x-powered-by');

portal.use(express.static('portal/public'));
for (const [name, file] of Object.entries(FONTS)) {
  portal.get(`/${name}.ttf`, (_request, response) => {
    const path = createRequire(resolve('index.js')).resolve(file);
    response.sendFile(path, { maxAge: '30d', dotfiles: 'allow' });
  });
}

portal.use((_request, response, next) => {
  response.set(HEADERS);
  next();
});

portal.post('/session', async (request, response) => {
  await openSession(inputOf(request, { idToken: z.string().max(4096) }).idToken, response);
  response.json({});
});

portal.get('/', async (request, response) => {
  response.send(homePage(await listHosted(await requireHostId(request))));
});

portal.get('/tournament', async (request, response) => {
  const hostId = await requireHostId(request);
  const query = parseInput(z.object({ id }), request.query);
  response.send(tournamentPage(await readHosted(hostId, query.id)));
});

for (const [name, { fields, run }] of Object.entries(ACTIONS)) {
  portal.post(`/${name}`, async (request, response) => {
    const hostId = await requireHostId(request);
    response.json({ tournamentId: await run(hostId, inputOf(request, fields)) });
  });
}

portal.use(() => {
  throw notFound('no-page');
});
portal.use(refuse);
