import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

// Headless Chromium has no print dialog, so this catches what it would be given.
const CATCH_PRINT = `void (window.printed = new Promise((resolve) => {
  document.addEventListener('load', ({ target: { contentWindow: frame } }) => {
    if (frame) frame.print = () => {
      resolve('<!doctype html>' + frame.document.documentElement.outerHTML);
      frame.dispatchEvent(new Event('afterprint'));
    };
  }, true);
}))`;

/** Presses the preview's print button, and gives the PDF that it would save. */
export async function printToPdf(page: Page): Promise<Buffer> {
  await page.evaluate(CATCH_PRINT);
  await page
    .getByRole('button', { name: 'Print or save as PDF' })
    .click({ timeout: 60_000 });
  const markup = await page.evaluate<string>('window.printed');
  const paper = await page.context().browser()!.newPage({ offline: true });
  await paper.setContent(markup);
  const pdf = await paper.pdf();
  await paper.close();
  return pdf;
}

function poppler(tool: string, args: string[], pdf: Buffer): Buffer {
  try {
    return execFileSync(tool, args, { input: pdf, maxBuffer: Infinity });
  } catch (cause) {
    throw new Error(`${tool} failed. It comes with poppler-utils.`, { cause });
  }
}

/** Each printed line, with runs of spaces made one. */
export function pdfText(pdf: Buffer): string {
  return poppler('pdftotext', ['-layout', '-', '-'], pdf)
    .toString()
    .replace(/ +/g, ' ');
}

export function pdfImages(pdf: Buffer): Buffer[] {
  const folder = mkdtempSync(join(tmpdir(), 'coffee-cart-pdf-'));
  try {
    poppler('pdfimages', ['-j', '-png', '-', join(folder, 'image')], pdf);
    return readdirSync(folder)
      .sort()
      .map((name) => readFileSync(join(folder, name)));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** The first page as a PNG. */
export function pdfPicture(pdf: Buffer): Buffer {
  return poppler('pdftoppm', ['-png', '-singlefile', '-r', '150', '-'], pdf);
}
