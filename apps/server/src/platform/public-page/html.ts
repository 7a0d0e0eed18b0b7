import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

type Gap = string | Html | Html[];

/** A template whose gaps are escaped, unless they are themselves `Html`. */
export function html(parts: TemplateStringsArray, ...gaps: Gap[]): Html {
  return new Html(String.raw({ raw: parts }, ...gaps.map(toMarkup)));
}

function toMarkup(gap: Gap): string {
  if (Array.isArray(gap)) return gap.map(toMarkup).join('');
  return gap instanceof Html ? gap.markup : escapeHtml(gap);
}
