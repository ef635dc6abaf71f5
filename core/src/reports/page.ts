import { html, Html, type Content } from './html';
import { PRINT_STYLE } from './print-style';

export interface PrintPage {
  title: string;
  businessName: string;
  subtitle?: string;
  body: Content;
  /** The template's own rules. It is not escaped: never a user's text. */
  css?: string;
}

/** The width in CSS pixels at which a preview looks like the paper. */
export const PAGE_WIDTH = 794;

/** A whole document that needs nothing from the network. */
export function printPage(page: PrintPage): string {
  const style = new Html(`<style>${PRINT_STYLE}${page.css ?? ''}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE_WIDTH}" />
        <title>${page.title}</title>
        ${style}
      </head>
      <body>
        <header class="masthead">
          <div>
            <h1>${page.title}</h1>
            ${page.subtitle && html`<div class="note">${page.subtitle}</div>`}
          </div>
          <strong>${page.businessName}</strong>
        </header>
        <main>${page.body}</main>
      </body>
    </html>`.markup;
}
