import { MAX_LENGTH } from '../../domain/limits.js';
import { MODES } from '../../domain/modes.js';
import { FEE_CENTS } from '../../domain/money.js';
import { BRACKET_SIZES, ENTRY_TYPES } from '../../domain/tournaments.js';
import { t } from '../words.js';
import { html } from './html.js';
import { page } from './layout.js';
import { facts, form, section, statusPill } from './parts.js';

const field = (name, control, hint) =>
  html`<div class="field ${name}">
    <label for="${name}">${t(`fields.${name}`)}</label>
    ${control} ${hint && html`<p class="muted">${hint}</p>`}
  </div>`;

const input = (name, attributes, hint) =>
  field(name, html`<input id="${name}" name="${name}" autocomplete="off" ${attributes} />`, hint);

const select = (name, values, labelOf = String) =>
  field(
    name,
    html`<select id="${name}" name="${name}">
      ${values.map((value) => html`<option value="${value}">${labelOf(value)}</option>`)}
    </select>`,
  );

function createForm() {
  const label = html`required maxlength="${MAX_LENGTH.label}"`;
  return form('create', {}, [
    input('name', label),
    input('courtName', label),
    // One field for both can't wrap, so a narrow phone would cut it. They are sent as one.
    field('startDate', html`<input id="startDate" required type="date" />`),
    input('startsAt', html`required type="time"`),
    html`<div class="columns">${select('mode', MODES)} ${select('maxTeams', BRACKET_SIZES)}</div>`,
    select('entryType', ENTRY_TYPES, (type) => t(`entryType.${type}`)),
    input('entryFee', html`inputmode="decimal"`, t('feeHint', FEE_CENTS)),
    html`<button class="primary">${t('create')}</button>`,
  ]);
}

const tournamentLink = (tournament) =>
  html`<a class="card row" href="tournament?id=${tournament.id}">
    <span class="field">${facts(tournament)} <strong>${tournament.name}</strong></span>
    ${statusPill(tournament)}
  </a>`;

export const homePage = ({ hostName, tournaments }) =>
  page([
    html`<h1>${t('hostingAs', { name: hostName })}</h1>`,
    section(
      t('yourTournaments'),
      tournaments.length > 0
        ? tournaments.map(tournamentLink)
        : html`<p class="muted">${t('noTournaments')}</p>`,
    ),
    section(t('newTournament'), createForm()),
  ]);
