import { encode } from 'uqr';
import { detail, html, printPage, type Html } from '../reports';
import { inPairs } from '../reports/parts';
import { countOf } from '../text';
import { labelAddress } from './address';

export interface LabelledMachine {
  id: string;
  name: string;
  serial: string | null;
  location: string | null;
}

const CSS = `
.labels { display: flex; break-inside: avoid; margin-top: -0.5pt; }
.label {
  display: flex; align-items: center; gap: 1mm; width: 50%; height: 42mm;
  padding: 2mm 4mm 2mm 2mm; border: 0.5pt dashed #808A99; overflow: hidden;
}
.label + .label { margin-left: -0.5pt; }
.label svg { flex: none; width: 37mm; height: 37mm; }
.label h3, .label .note { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.label h3 { margin: 0 0 2pt; font-size: 11.5pt; line-height: 1.2; -webkit-line-clamp: 3; }
.label p { margin: 4pt 0 0; font-size: 8pt; }
`;

/** Level Q still reads with a quarter of the code under coffee. */
function qrCode(text: string): Html {
  const { size, data } = encode(text, { ecc: 'Q', border: 4 });
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: run, index: x }) => `M${x} ${y}h${run.length}v1H${x}z`,
    ),
  );
  return html`<svg
    viewBox="0 0 ${size} ${size}"
    role="img"
    aria-label="QR code"
  >
    <path d="${runs}" />
  </svg>`;
}

export function labelSheet(
  machines: readonly LabelledMachine[],
  business: { name: string; publicUrl: string },
): string {
  const labels = machines.map(
    ({ id, name, serial, location }) =>
      html`<div class="label">
        ${qrCode(labelAddress(business.publicUrl, id))}
        <div>
          <h3>${name}</h3>
          ${detail(serial && `Serial ${serial}`)} ${detail(location)}
          <p>Scan to log care or report a fault</p>
        </div>
      </div>`,
  );
  return printPage({
    title: 'Equipment labels',
    businessName: business.name,
    subtitle: `${countOf(labels.length, 'label')}. Cut along the dashes.`,
    body: inPairs('labels', labels),
    css: CSS,
  });
}
