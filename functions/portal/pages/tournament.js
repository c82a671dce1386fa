import { UNFINISHED, isCash, isShortHanded } from '../../domain/tournaments.js';
import { t } from '../words.js';
import { bracket } from './bracket.js';
import { html } from './html.js';
import { page } from './layout.js';
import { facts, form, section, statusPill, teamName } from './parts.js';

const figure = (label, value) =>
  html`<div>
    <dt class="muted">${label}</dt>
    <dd class="number">${value}</dd>
  </div>`;

function summary(tournament) {
  const { name, teams, maxTeams, entryFeeCents, prizeCents } = tournament;
  const money = (cents) => t('money', { cents });
  return html`<div class="card stack">
    <div class="row">
      <div class="field">
        ${facts(tournament)}
        <h1>${name}</h1>
      </div>
      ${statusPill(tournament)}
    </div>
    <dl class="row figures">
      ${figure(t('teams'), t('teamCount', { entered: teams.length, most: maxTeams }))}
      ${figure(t('fields.entryType'), isCash(tournament) ? money(entryFeeCents) : t('entryType.free'))}
      ${isCash(tournament) && figure(t('prizePool'), money(prizeCents))}
    </dl>
  </div>`;
}

/** A button that asks before it acts on the whole tournament. */
const command = (action, { id, entryType }, look) =>
  form(
    action,
    { given: { tournamentId: id }, question: t(`${action}Question`, { context: entryType }) },
    html`<button class="${look}">${t(action)}</button>`,
  );

function teamCard(view, entry) {
  const { tournament } = view;
  const team = teamName(view, entry.id);
  const post = {
    given: { tournamentId: tournament.id, entryId: entry.id },
    question: t('withdrawQuestion', { team, context: tournament.entryType }),
  };
  const row = html`<div class="row">
    <div class="field">
      <strong>${team}</strong>
      ${isShortHanded(tournament, entry) && html`<span class="warning">${t('shortHanded')}</span>`}
    </div>
    <button class="link danger" aria-label="${t('withdrawTeam', { team })}">
      ${t('withdraw')}
    </button>
  </div>`;
  return html`<div class="card">${form('withdraw', post, row)}</div>`;
}

function signUps(view) {
  const { tournament, entries } = view;
  const entered = tournament.teams.map(({ entryId }) => entries.find(({ id }) => id === entryId));
  return section(t('teams'), [
    entered.length === 0 && html`<p class="muted">${t('noTeams')}</p>`,
    entered.map((entry) => teamCard(view, entry)),
    command('start', tournament, 'primary'),
  ]);
}

export function tournamentPage(view) {
  const { tournament } = view;
  const { id, status, championEntryId, currentRound } = tournament;
  return page([
    html`<nav class="row">
      <a class="link" href="./">${t('allTournaments')}</a>
      <a class="link" href="tournament?id=${id}">${t('refresh')}</a>
    </nav>`,
    summary(tournament),
    championEntryId &&
      section(
        t('champions'),
        html`<strong class="card">${teamName(view, championEntryId)}</strong>`,
      ),
    status === 'Open' && signUps(view),
    currentRound && bracket(view),
    UNFINISHED.includes(status) && command('cancel', tournament, 'danger'),
  ]);
}
