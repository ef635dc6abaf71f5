import type { ImportChoices } from '@coffee-cart/core/contracts/imports';

/** The body of an import or its preview. */
export function spreadsheetForm(
  file: string | Uint8Array,
  choices: ImportChoices = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(choices)) {
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.set('file', new Blob([Buffer.from(file)]), 'list.csv');
  return form;
}
