/** Markup in which every interpolated string is escaped. Only `markup` creates one. */
class Html {
  // A private member makes the type nominal, so no plain object can pose as `Html`.
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  toString(): string {
    return this.source;
  }
}
export type { Html };

type Interpolation = string | number | Html | Html[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/**
 * The template tag for all HTML. It is not named `html`, because Prettier would
 * then reformat the templates, whose white space is significant.
 */
export function markup(
  literals: TemplateStringsArray,
  ...values: Interpolation[]
): Html {
  const parts = literals.map(
    (literal, index) => literal + serialiseValue(values[index] ?? ''),
  );
  return new Html(parts.join(''));
}

function serialiseValue(value: Interpolation): string {
  if (Array.isArray(value)) {
    return value.map(serialiseValue).join('');
  }
  return value instanceof Html
    ? value.toString()
    : String(value).replace(/[&<>"']/g, match => ENTITIES[match] ?? match);
}
