import escapeHtml from 'escape-html';

class Markup extends String {}

function render(value) {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === false || value == null) return '';
  return value instanceof Markup ? value : escapeHtml(value);
}

/** A template whose every value is escaped, unless another `html` template made it. */
export const html = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(render)));
