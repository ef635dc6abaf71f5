/** Markup that is safe to place in a page. Only `html` should make one. */
export class Html {
  constructor(readonly markup: string) {}
}

/** Text is escaped; `null`, `undefined` and `false` leave nothing. */
export type Content =
  Html | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (content == null || content === false) return '';
  if (typeof content === 'object') return content.map(render).join('');
  return String(content).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template whose values stay text, in elements and in quoted attributes. */
export function html(
  literals: TemplateStringsArray,
  ...values: Content[]
): Html {
  return new Html(
    literals.map((literal, at) => literal + render(values[at])).join(''),
  );
}
