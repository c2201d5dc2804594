/** Markup that is known to be safe. Only the `html` tag makes it. */
export interface Html {
  readonly markup: string;
}

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(render).join('');
  }
  if (typeof part === 'string' || typeof part === 'number') {
    return String(part).replace(/[&<>"']/g, char => `&#${char.charCodeAt(0)};`);
  }
  return part ? part.markup : '';
}

/** Escapes every value put into it, so that a driver's text stays text. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return {
    markup: literals
      .map((literal, index) => literal + render(parts[index]))
      .join(''),
  };
}
