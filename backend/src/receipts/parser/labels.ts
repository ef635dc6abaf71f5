/** What the words of a row say that its amount is. */
export type Label =
  | 'item'
  | 'discount'
  /** A price that is only quoted: "was 4.99", "you saved 0.50", a suggested tip. */
  | 'remark'
  | 'subtotal'
  | 'tax'
  | 'fee'
  | 'rounding'
  | 'total'
  | 'tender'
  | 'change';

const LOOKALIKES: Record<string, string> = {
  a: 'a4eo',
  b: 'b8ho',
  e: 'ec',
  i: 'il1',
  l: 'l1i|!t',
  o: 'o0cq',
  s: 's5$',
  t: 'tl1if7',
  u: 'uvj',
};

/** A long word as the recogniser may spell it, with stray spaces. */
const blurred = (word: string): string =>
  [...word].map((letter) => `[${LOOKALIKES[letter] ?? letter}]`).join(' ?');

// Blurred and in mid-word, it would be found in "pistachio latte".
const TOTAL = String.raw`(?:t[o0]ta[l1]|\b${blurred('total')}|${blurred('total')}\b|\b(?:tota?|otal|tt?l)\b)`;
const TAX = String.raw`(?:\b(?:sales?|state|local|food)? ?t ?a\.? ?x(?:es|i|l)?|\b[ghpqs]st|(?:\b|(?<=total))vat|\b[ti]va|\bbtw|\bmwst|\bust|\bmoms|\bppn|\bpb1|\btps|\btvq)(?:total|amo?u?n?t)?(?![a-z])`;
/** An invoice's tax column says this of goods. */
const UNTAXED =
  /\b(no|non|zero)\W?(vat|gst|tax\w*)|\b(vat|gst|tax)\W?(free|exempt)/g;

const words = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'));

/** The first match wins, so "total savings" and "total tax" are not totals. */
const LABELS: [Label, RegExp][] = [
  [
    'remark',
    words(
      String.raw`you ?(have )?save|(total|your|today'?s).*sav(ed|ings?)|savings? ?total`,
      String.raw`\b(reg(ular)?|orig(inal)?|normal|list|retail)\.? ?price|^was\b|return ?va`,
      String.raw`sugg?est|% ?of|^\W*\d\d([.,]\d+)? ?%\W*$|\bpoints?\b|(previous|remaining|card) ?bal`,
      String.raw`${TOTAL} ?(qty|quantity|number|items? ?sold|disc)`,
    ),
  ],
  [
    'subtotal',
    words(
      `${blurred('sub')}[ .-]*(${blurred('tot')}|ttl)`,
      String.raw`ubtotal|sous.?total|zwischensumme|imponib|\b(merchandise|goods|products?) ?total|^\W*(amount|taxable|merchandise|goods|net ?sales)[\W\d]*$`,
    ),
  ],
  [
    'subtotal',
    words(
      String.raw`\b(ex(cl?|cluding)?|before|pre)\b\W*${TAX}|\bexcl|\bnetto(\b|betrag|summe|wert)|${TOTAL} ?(net|ht)\b`,
    ),
  ],
  ['tax', words(String.raw`includes ?${TAX}|^${TAX} ?included`)],
  [
    'total',
    words(
      String.raw`(${TOTAL}|\bamo?u?n?t).*(\binc|with|w/|after|rounded)|rounded ?${TOTAL}`,
    ),
  ],
  [
    'rounding',
    words(
      String.raw`\bround ?ing|\brnd(?!s)|\bround\b.*(adj|off)|\badj(ustment)?\b`,
    ),
  ],
  ['tax', words(TAX)],
  [
    'change',
    words(
      String.raw`\bchan ?ge\b|changedue|^cg\b|cash ?back|r.ckgeld|zur.ck|\brendu|\bcambio|kembali`,
    ),
  ],
  ['tender', words(String.raw`\btend(er(ed)?)?\b|\bpaid\b|\breceived`)],
  [
    'total',
    words(
      TOTAL,
      String.raw`(amount|a[mn]t|bal(ance)?) ?(due|payable)|\bto ?pay\b|^\W*(${blurred('balance')}|bal|due|nett?)\W*$`,
      String.raw`\bsumme\b|gesamt|(rechnungs|end|zahl)betrag|zu ?zahlen|totaal|te ?betalen|a ?payer|jumlah`,
    ),
  ],
  [
    'fee',
    words(
      String.raw`\btip\b|gratuity|s(er)?v(i?ce?)?\.? ?ch|surcharge|^\W*service\W*$|\b(delivery|shipping|freight)\b`,
    ),
  ],
  [
    'tender',
    words(
      String.raw`\b(cash|visa|amex|discover|maestro|debit|eftpos|interac|payment|contactless|tunai|esp.ces|efectivo)\b`,
      String.raw`master ?car|\bm ?card|american ?express|credit ?card|\bgeg(eben|\.)|kartenzahlung|^\W*(credit|card|bar|ec.?karte)\W*$`,
    ),
  ],
  [
    'discount',
    words(
      String.raw`\bdisc(ount|\b)|coupon|\bcpn|\bpromo|saving|\bvoid|rebate|voucher|% ?off|\brabatt|remise|korting|descuento|sconto`,
    ),
  ],
];

export function labelOf(text: string): Label {
  const plain = text
    .toLowerCase()
    .replace(UNTAXED, '')
    .replace(/\s+/g, ' ')
    .trim();
  return LABELS.find(([, pattern]) => pattern.test(plain))?.[0] ?? 'item';
}

/** Labels that belong under the list of goods, not in it. */
export function isSummary(label: Label): boolean {
  return label !== 'item' && label !== 'discount' && label !== 'remark';
}

const HEADINGS =
  /\b(descr\w*|item|qty|quan\w*|price|amount|amt|total|cost|code|unit|product)\b/gi;

/** The column headings of an invoice. */
export function isHeading(text: string): boolean {
  return (
    !/\d\d|:$/.test(text) &&
    ((text.match(HEADINGS)?.length ?? 0) >= 2 || /^descr/i.test(text))
  );
}
