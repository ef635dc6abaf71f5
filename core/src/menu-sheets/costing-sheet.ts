import type { BusinessProfile, Pricing } from '../contracts/account';
import type { Line, Standing } from '../contracts/menu';
import {
  Coster,
  costOption,
  describePricing,
  describeProblem,
  figuresOf,
  percentOf,
  pricingFor,
  servingName,
  sizeCost,
  STANDING_LABELS,
  suggestedPrice,
  type Cost,
  type DrinkRecipe,
  type RecipeBook,
  type SizeRecipe,
} from '../costing';
import { formatMargin } from '../costing/margin';
import { batchesBehind } from '../costing/usage';
import { formatDate, type CalendarDate } from '../dates';
import {
  formatMoney,
  formatPercent,
  formatQuantity,
  type Decimal,
  type Exact,
} from '../numbers';
import {
  badge,
  detail,
  html,
  note,
  printPage,
  section,
  table,
  type Content,
  type Html,
} from '../reports';
import { inPairs } from '../reports/parts';
import { formatAmount } from '../units';

const TONES = {
  incomplete: 'warning',
  below_target: 'bad',
  no_price: 'warning',
  on_target: 'good',
} as const satisfies Record<Standing, string>;

const CSS = `
th, td { padding: 3pt 5pt; }
.breakdowns { display: flex; gap: 18pt; break-inside: avoid; font-size: 9pt; }
.breakdown { width: calc(50% - 9pt); }
.breakdown p { margin: 2pt 5pt; }
`;

const columns = (first: string, ...numeric: string[]) => [
  { label: first },
  ...numeric.map((label) => ({ label, numeric: true, width: '12%' })),
];

interface Sheet {
  book: RecipeBook;
  coster: Coster;
  money: (amount: Decimal | Exact | null) => string;
}

interface Serving {
  drink: DrinkRecipe;
  size: SizeRecipe;
  name: string;
  cost: Cost;
  pricing: Pricing;
}

function summaryRow(
  { name, size, cost, pricing }: Serving,
  { money }: Sheet,
): Content[] {
  const { profit, marginPercent, standing } = figuresOf(
    cost.total,
    size.price,
    pricing,
  );
  return [
    [
      name,
      ' ',
      standing !== 'on_target' &&
        badge(STANDING_LABELS[standing], TONES[standing]),
    ],
    money(size.price),
    money(cost.total),
    money(profit),
    formatMargin(marginPercent, pricing.targetMarginPercent),
    `${formatQuantity(pricing.targetMarginPercent)}%`,
    standing !== 'on_target' && money(suggestedPrice(cost.total, pricing)),
  ];
}

function breakdown(
  title: string,
  lines: readonly Line[],
  cost: Cost,
  { coster, money }: Sheet,
  notes: Content = null,
): Html {
  const rows = lines.map((line) => {
    const { total } = coster.line(line);
    return [
      coster.find(line)?.name,
      formatAmount(line.quantity, line.unit),
      money(total),
      formatPercent(percentOf(total, cost.total)),
    ];
  });
  const packaging =
    cost.packaging.gt(0) && `Packaging is ${money(cost.packaging)} of it`;
  return html`<div class="breakdown">
    <h3>${title}</h3>
    ${table({
      columns: columns('Ingredient', 'Amount', 'Cost', 'Share'),
      rows,
      total: [['Cost', detail(packaging)], '', money(cost.total), ''],
    })}
    ${cost.problems.map((problem) => note(describeProblem(problem)))} ${notes}
  </div>`;
}

function optionNotes(
  { drink, size, pricing }: Serving,
  { book, coster, money }: Sheet,
): Content {
  return book.options
    .filter(({ id }) => drink.optionIds.includes(id))
    .map((option) => {
      const figures = costOption(size, option, coster, pricing);
      return (
        figures &&
        note(
          `${option.name}: price ${money(figures.price)}, cost ${money(figures.cost)}, margin ${formatMargin(figures.marginPercent, pricing.targetMarginPercent)}`,
        )
      );
    });
}

/** Every size's price, cost and margin, then each recipe line by line. */
export function costingSheetPage(
  book: RecipeBook,
  business: Pick<BusinessProfile, 'name' | 'currency'>,
  today: CalendarDate,
): string {
  const coster = new Coster(book);
  const sheet: Sheet = {
    book,
    coster,
    money: (amount) => formatMoney(amount, business.currency),
  };
  const servings = book.drinks.flatMap((drink) =>
    drink.sizes.map((size) => ({
      drink,
      size,
      name: servingName(drink.name, size.name),
      cost: sizeCost(drink, size, coster),
      pricing: pricingFor(drink, book.pricing),
    })),
  );
  const batches = batchesBehind(book).map((batch) =>
    breakdown(
      `${batch.name}, ${formatAmount(batch.yieldQuantity, batch.yieldUnit)}`,
      batch.lines,
      coster.batch(batch),
      sheet,
    ),
  );
  return printPage({
    title: 'Costing sheet',
    businessName: business.name,
    subtitle: `${formatDate(today)} · ${describePricing(book.pricing)}`,
    css: CSS,
    body: [
      table({
        columns: columns(
          'Drink',
          'Price',
          'Cost',
          'Profit',
          'Margin',
          'Target',
          'Suggested',
        ),
        rows: servings.map((serving) => summaryRow(serving, sheet)),
      }),
      section(
        'Recipes',
        inPairs(
          'breakdowns',
          servings.map((serving) =>
            breakdown(
              serving.name,
              serving.size.lines,
              serving.cost,
              sheet,
              optionNotes(serving, sheet),
            ),
          ),
        ),
      ),
      batches.length > 0 && section('Batches', inPairs('breakdowns', batches)),
    ],
  });
}
