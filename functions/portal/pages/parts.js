import { t } from '../words.js';
import { html } from './html.js';

/**
 * A form that portal.js posts as JSON, with the `given` values beside what was typed. It asks
 * `question` first, or one of `questions`, by entry, when the server wants a winner confirmed.
 */
export const form = (action, { given = {}, question, questions }, content) =>
  html`<form
    action="${action}"
    method="post"
    class="stack"
    data-post="${JSON.stringify({ given, question, questions })}"
  >
    ${content}
    <p role="alert" class="problem"></p>
  </form>`;

export const section = (title, content) =>
  html`<section class="stack">
    <h2>${title}</h2>
    ${content}
  </section>`;

export const statusPill = ({ status }) =>
  html`<span class="pill ${status}">${t(`status.${status}`)}</span>`;

/** portal.js puts the time into the reader's own zone. */
export const facts = ({ mode, startsAt, courtName }) =>
  html`<span class="muted"
    >${mode} · <time datetime="${startsAt.toDate().toISOString()}"></time> ·
    <bdi>${courtName}</bdi></span
  >`;

export const teamName = ({ entries, names }, entryId) =>
  entries
    .find(({ id }) => id === entryId)
    .playerIds.map((playerId) => names.get(playerId) ?? t('deletedPlayer'))
    .join(', ');
