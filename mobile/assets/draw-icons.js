// Redraws every icon from the mark: node mobile/assets/draw-icons.js
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const sharp = require('sharp');
const mark = require('../src/theme/mark.json');

const GROUND = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#0A2540"/><stop offset="1" stop-color="#0F4C81"/></linearGradient>`;

/** `margin` is the room around the 48-unit mark, which a launcher may crop. */
function svg({ margin, corner }) {
  const side = 48 + 2 * margin;
  const ground =
    corner === undefined
      ? ''
      : `${GROUND}<rect width="${side}" height="${side}" rx="${corner}" fill="url(#g)"/>`;
  const paths = mark.paths.map((d) => `<path d="${d}"/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${ground}<g transform="translate(${margin} ${margin})" fill="none" stroke="#fff" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">${paths}</g></svg>\n`;
}

function png(file, size, drawing) {
  return sharp(Buffer.from(svg(drawing)), { density: 1200 })
    .resize(size)
    .png({ palette: true })
    .toFile(join(__dirname, file));
}

writeFileSync(
  join(__dirname, '../public/icon.svg'),
  svg({ margin: 6, corner: 13 }),
);
png('icon.png', 1024, { margin: 10, corner: 0 });
png('mark.png', 1024, { margin: 20 });
png('../public/icon-192.png', 192, { margin: 10, corner: 0 });
png('../public/icon-512.png', 512, { margin: 14, corner: 0 });
