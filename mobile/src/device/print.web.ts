import type { PdfActions } from './printable';

/** A browser makes a PDF only through its print dialog, so that is all there is. */
export const pdfActions: PdfActions = {
  async print({ title, html }) {
    const frame = document.createElement('iframe');
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.srcdoc = html;
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });

    // The browser names the saved file after the outer page.
    const appTitle = document.title;
    document.title = title;
    frame.contentWindow?.addEventListener('afterprint', () => {
      document.title = appTitle;
      setTimeout(() => frame.remove());
    });
    frame.contentWindow?.print();
  },
};
