import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export interface Html {
  markup: string;
}

function serializeValue(value: string | Html | Html[]): string {
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(serializeValue).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
