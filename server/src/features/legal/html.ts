/** Markup that is safe to embed. Create it with the `html` tag only. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | null | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes interpolated text, joins arrays and omits null. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
