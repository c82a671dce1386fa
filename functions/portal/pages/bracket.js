import { nextMatch, roundsOf, sidesOf, takesResult, teamsInRound } from '../../domain/bracket.js';
import { t } from '../words.js';
import { html } from './html.js';
import { form, section, teamName } from './parts.js';

const SCORE_FIELDS = ['scoreA', 'scoreB'];

function sideRow(view, match, side, isEditable) {
  const entryId = sidesOf(match)[side];
  if (!entryId) return html`<p class="muted">${t(match.decidedBy ?? 'undecided')}</p>`;

  const [team, name] = [teamName(view, entryId), SCORE_FIELDS[side]];
  const verdict = html`<span class="success">${t('won', { context: match.decidedBy })}</span>`;
  const score = isEditable
    ? html`<input
        class="number score"
        name="${name}"
        value="${match[name]}"
        aria-label="${t('scoreOf', { team })}"
        inputmode="numeric"
        autocomplete="off"
        required
      />`
    : html`<span class="number">${match[name]}</span>`;
  return html`<div class="row">
    <div class="field"><strong>${team}</strong>${match.winnerEntryId === entryId && verdict}</div>
    ${score}
  </div>`;
}

function finalQuestions(view, match) {
  const { entryType: context, prizeCents: cents } = view.tournament;
  const ask = (entryId) => t('finalQuestion', { team: teamName(view, entryId), cents, context });
  return Object.fromEntries(sidesOf(match).map((entryId) => [entryId, ask(entryId)]));
}

function resultForms(view, match, rows) {
  const given = { tournamentId: match.tournamentId, matchId: match.id, sides: sidesOf(match) };
  const questions = nextMatch(view.matches, match) ? undefined : finalQuestions(view, match);
  const save = html`<button>${t(match.winnerEntryId ? 'correctScore' : 'saveScore')}</button>`;
  const walkover = (walkoverTo) =>
    form(
      'walkover',
      { given: { ...given, walkoverTo }, questions },
      html`<button>${t('walkoverTo', { team: teamName(view, walkoverTo) })}</button>`,
    );
  return html`${form('score', { given, questions }, [rows, save])}
    <details>
      <summary class="link">${t('walkover')}</summary>
      <div class="stack">${sidesOf(match).map(walkover)}</div>
    </details>`;
}

function matchCard(view, match, round) {
  const isEditable = takesResult(view.matches, match);
  const rows = [0, 1].map((side) => sideRow(view, match, side, isEditable));
  return html`<div
    role="group"
    aria-label="${t('match', { round, number: match.slot + 1 })}"
    class="card stack"
  >
    ${isEditable ? resultForms(view, match, rows) : rows}
  </div>`;
}

export function bracket(view) {
  const teamCount = view.tournament.teams.length;
  return roundsOf(teamCount).map((round) => {
    const teams = teamsInRound(round, teamCount);
    const title = t('round', { teams, context: String(teams) });
    const matches = view.matches.filter((match) => match.round === round);
    matches.sort((a, b) => a.slot - b.slot);
    return section(
      title,
      matches.map((match) => matchCard(view, match, title)),
    );
  });
}
