const ENTITY_BY_CHARACTER = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, match => ENTITY_BY_CHARACTER[match]);
}

/**
 * A template tag that escapes every interpolated value, except the results of other `markup`
 * templates. Arrays are concatenated; null, undefined and false render nothing.
 *
 * It is not named `html`, because Prettier would then add white space to the templates.
 */
export function markup(strings, ...values) {
  return new Markup(
    strings.reduce(
      (text, string, index) => text + renderValue(values[index - 1]) + string,
    ),
  );
}
