import { escape } from 'html-escaper';

/** Markup that `html` inserts as it is. Never construct it from text that a user entered. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

type HtmlValue = Markup | string | false | null | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof Markup) {
    return value.source;
  }
  if (typeof value === 'string') {
    return escape(value);
  }
  return value ? value.map(serializeValue).join('') : '';
}

/** A template tag that escapes every string, joins arrays, and omits `false` and `null`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join(''),
  );
}
