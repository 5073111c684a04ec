const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value instanceof Markup) {
    return value.text;
  }
  return value === false ? '' : String(value ?? '').replace(/[&<>"']/g, (match) => ENTITIES[match]);
}

/** A template tag that escapes every value except nested `html` results and arrays of them. */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
