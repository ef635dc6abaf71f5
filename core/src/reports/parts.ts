import { html, type Content, type Html } from './html';

export interface Column {
  label: string;
  numeric?: boolean;
  /** A CSS length. Columns without one share what is left. */
  width?: string;
}

export interface Table {
  columns: readonly Column[];
  rows: readonly (readonly Content[])[];
  total?: readonly Content[];
}

export type Fact = readonly [label: string, value: Content];

const alignment = (column?: Column): string =>
  column?.numeric ? 'numeric' : 'words';

/** The heading repeats on every page; the total is printed once, at the end. */
export function table({ columns, rows, total }: Table): Html {
  const headings = columns.map(
    (column) =>
      html`<th
        class="${alignment(column)}"
        style="width: ${column.width ?? 'auto'}"
      >
        ${column.label}
      </th>`,
  );
  const cells = (row: readonly Content[]): Html[] =>
    row.map(
      (cell, at) => html`<td class="${alignment(columns[at])}">${cell}</td>`,
    );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${cells(row)}
          </tr>`,
      )}
      ${
        total &&
        html`<tr class="total">
          ${cells(total)}
        </tr>`
      }
    </tbody>
  </table>`;
}

function labelled(className: string, entries: readonly Fact[]): Html {
  const known = entries.filter(([, value]) => value || value === 0);
  return html`<dl class="${className}">
    ${known.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** Labelled values in a grid. One with no value is left out. */
export const facts = (entries: readonly Fact[]): Html =>
  labelled('facts', entries);

/** The few figures that a reader came for, in large type. */
export const figures = (entries: readonly Fact[]): Html =>
  labelled('figures', entries);

export function section(title: string, ...parts: Content[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${parts}
  </section>`;
}

/** Two to a row. Rows of their own, since printers split a grid's cells across pages. */
export function inPairs(className: string, parts: readonly Html[]): Html[] {
  return parts
    .filter((_, at) => at % 2 === 0)
    .map(
      (left, row) =>
        html`<div class="${className}">${left}${parts[2 * row + 1]}</div>`,
    );
}

/** Keeps the line breaks that the writer typed. */
export const paragraph = (text: Content): Html => html`<p>${text}</p>`;

export const note = (text: Content): Html => html`<p class="note">${text}</p>`;

/** A quieter second line, as under a name in a table. Empty parts drop out. */
export function detail(...parts: (string | false | null | undefined)[]): Html {
  const text = parts.filter(Boolean).join(' · ');
  return html`${text && html`<div class="note">${text}</div>`}`;
}

export function badge(text: string, tone: 'good' | 'warning' | 'bad'): Html {
  return html`<span class="badge ${tone}">${text}</span>`;
}

/** Photos as `data:` addresses by storage key: iOS prints no other kind. */
export type InlinePhotos = ReadonlyMap<string, string>;

export function photo(
  photos: InlinePhotos,
  storageKey: string | null,
  description: string,
): Html {
  const source = storageKey && photos.get(storageKey);
  return html`${source && html`<img src="${source}" alt="${description}" />`}`;
}
