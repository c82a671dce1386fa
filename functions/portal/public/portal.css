header {
  margin-bottom: var(--space-xl);
  text-align: center;
}

section {
  margin: var(--space-md) 0;
}

.wordmark {
  font:
    bold 1.5rem Cinzel,
    serif;
}

.wordmark b {
  color: var(--colors-accent);
}

.stack,
.field,
.columns {
  display: grid;
  gap: var(--space-md);
}

.field {
  gap: var(--space-xs);
}

.columns {
  grid-template-columns: 1fr 1fr;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
}

.row > .field {
  flex: 1 1 9em;
}

/* With large text, a pill or a button drops below rather than squeezing the words. */
.row:has(> .pill, > button),
.figures {
  flex-wrap: wrap;
}

.card,
dialog {
  padding: var(--space-lg);
  border: 1px solid var(--colors-accentHairline);
  border-radius: var(--radius-card);
  background: var(--colors-glass);
}

dialog {
  width: var(--size-column);
  margin: auto;
  background: var(--colors-raised);
}

dialog::backdrop {
  background: var(--colors-scrim);
}

input,
select,
button {
  min-height: var(--size-button);
  padding: var(--space-xs) var(--space-md);
  border: 1px solid var(--colors-hairline);
  border-radius: var(--radius-field);
  color: inherit;
  background: var(--colors-graphite);
  font:
    1rem Inter,
    sans-serif;
}

button {
  border-radius: var(--radius-button);
  font-size: 0.875rem;
  font-weight: bold;
  letter-spacing: 0.07em;
  text-transform: uppercase;
  cursor: pointer;
}

button:active,
button:disabled,
a:active {
  opacity: 0.6;
}

.primary {
  border: 0;
  color: var(--colors-onAccent);
  background: linear-gradient(to right, var(--colors-accent), var(--colors-blue));
  box-shadow: var(--glow-boxShadow);
}

.link {
  display: flex;
  align-items: center;
  min-height: var(--size-target);
  padding: 0;
  border: 0;
  color: var(--colors-accent);
  background: none;
  letter-spacing: 0;
  text-transform: none;
  cursor: pointer;
}

.pill {
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-round);
  background: var(--colors-graphite);
}

.link,
.pill,
label {
  font-weight: bold;
}

.link,
.pill,
label,
.muted,
.problem,
.success,
.warning {
  font-size: 0.8125rem;
}

.muted,
label,
.Cancelled {
  color: var(--colors-muted);
}

.success,
.Open {
  color: var(--colors-success);
}

.warning,
.Live {
  color: var(--colors-warning);
}

.danger,
.problem {
  color: var(--colors-danger);
}

.number {
  color: var(--colors-accent);
  font:
    bold 1.375rem Rajdhani,
    sans-serif;
}

.score {
  flex: none;
  width: 4.5rem;
  text-align: center;
}

.notice {
  font: inherit;
  text-align: center;
}

.problem:empty,
form:has([value='free']:checked) .entryFee {
  display: none;
}
