import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value instanceof Markup) {
    return value.text;
  }
  return value === false ? '' : escapeHtml(value ?? '');
}

/**
 * A template tag that escapes every value except the result of another `html` template.
 * An array is concatenated. False, null and undefined render nothing.
 */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
