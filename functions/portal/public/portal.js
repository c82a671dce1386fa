const root = document.documentElement;

/** Resolves to the server's reply. One that didn't succeed has a `message`. */
async function post(action, input) {
  try {
    const response = await fetch(action, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
      signal: AbortSignal.timeout(30_000),
    });
    return await response.json();
  } catch {
    return { message: root.dataset.unreachable };
  }
}

/** The app's link carries an ID token. It leaves the address and the history before anything else. */
async function signInFromLink() {
  const idToken = location.hash.slice(1);
  if (!idToken) return;
  history.replaceState(null, '', location.pathname);
  root.hidden = true;
  await post('session', { idToken });
  location.reload();
}

function ask(question) {
  const dialog = document.querySelector('dialog');
  dialog.querySelector('#question').textContent = question;
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve(dialog.returnValue === 'confirm');
  });
}

const valueOf = ({ name, value, form }) =>
  name === 'startsAt' ? new Date(`${form.elements.startDate.value}T${value}`).getTime() : value;

const typedInto = (form) =>
  Object.fromEntries(
    [...form.querySelectorAll('[name]')].map((input) => [input.name, valueOf(input)]),
  );

/** Resolves to the server's reply, or to null if the host thinks better of it. */
async function send(form) {
  const { given, question, questions } = JSON.parse(form.dataset.post);
  if (question && !(await ask(question))) return null;
  const input = { ...given, ...typedInto(form) };
  const reply = await post(form.action, input);
  if (reply.reason !== 'confirm-final') return reply;
  return (await ask(questions[reply.entryId]))
    ? post(form.action, { ...input, confirmed: true })
    : null;
}

function showProblem(form, { message, field }) {
  const problem = form.querySelector('.problem');
  const input = form.elements.namedItem(field);
  problem.textContent = message;
  if (input) input.parentElement.after(problem);
  else form.append(problem);
  input?.focus();
}

function showTournament(tournamentId) {
  const query = `?id=${tournamentId}`;
  // A reload keeps the host's place in a long bracket.
  if (location.search === query) location.reload();
  else location.assign(`tournament${query}`);
}

document.addEventListener('submit', async (event) => {
  const form = event.target;
  if (form.method === 'dialog') return;
  event.preventDefault();

  const button = form.querySelector('button');
  button.disabled = true;
  const reply = await send(form);
  if (reply?.tournamentId) return showTournament(reply.tournamentId);
  button.disabled = false;
  if (reply) showProblem(form, reply);
});

document.addEventListener('DOMContentLoaded', () => {
  const format = new Intl.DateTimeFormat(root.lang, { dateStyle: 'medium', timeStyle: 'short' });
  for (const time of document.querySelectorAll('time')) {
    time.textContent = format.format(new Date(time.dateTime));
  }
});

// A phone's browser may open the link in a tab that already shows the portal.
window.addEventListener('hashchange', signInFromLink);
signInFromLink();
