import { PAGE_MARGIN_MM } from '@coffee-cart/core/reports';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import * as MailComposer from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfActions, Printable } from './printable';
import { outgoingFile } from './share';

const POINTS_PER_MM = 72 / 25.4;
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH', 'PR'];
const PRINT_SHEET_DISMISSED = 'ERR_PRINT_INCOMPLETE';

/** The PDF's address, in a file named after its title. */
async function makePdf({ title, html }: Printable): Promise<string> {
  const region = getLocales()[0].regionCode ?? '';
  const margin = PAGE_MARGIN_MM * POINTS_PER_MM;
  const { uri } = await printToFileAsync({
    html,
    ...(LETTER_REGIONS.includes(region) ? LETTER : A4),
    // iOS takes its margins from here, and Android from the page's style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const pdf = outgoingFile(`${title}.pdf`);
  await new File(uri).move(pdf);
  return pdf.uri;
}

export const pdfActions: PdfActions = {
  async share(printable) {
    await shareAsync(await makePdf(printable), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: printable.title,
    });
  },

  async mail(printable) {
    if (!(await MailComposer.isAvailableAsync())) {
      throw new Error('This phone has no mail account. Use Share instead.');
    }
    await MailComposer.composeAsync({
      subject: printable.title,
      attachments: [await makePdf(printable)],
    });
  },

  async print(printable) {
    await printAsync({ uri: await makePdf(printable) }).catch((error) => {
      if (error?.code !== PRINT_SHEET_DISMISSED) throw error;
    });
  },
};
