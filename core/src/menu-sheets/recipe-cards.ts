import type { BusinessProfile } from '../contracts/account';
import type {
  Batch,
  MenuItem,
  MenuOption,
  RecipeLine,
} from '../contracts/menu';
import { describeOption, methodSteps, recipeRows } from '../costing';
import { cardAmount } from '../costing/cards';
import { appliesTo } from '../costing/options';
import { NO_FIGURE } from '../numbers';
import {
  html,
  note,
  printPage,
  table,
  type Content,
  type Html,
} from '../reports';
import { formatAmount } from '../units';

export interface RecipeCards {
  business: Pick<BusinessProfile, 'name'>;
  drinks?: readonly MenuItem[];
  batches?: readonly Batch[];
  options?: readonly MenuOption[];
}

const CARD_STYLE = `
.card {
  break-inside: avoid; margin: 0 1pt 10pt; padding: 10pt 12pt;
  border: 1pt solid; border-radius: 8pt; font-size: 13pt;
}
.card h2 { margin: 0 0 4pt; font-size: 18pt; }
.card .parts { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 8pt 16pt; }
.card table { flex: none; width: auto; min-width: 56%; max-width: 100%; }
.card th, .card td { padding: 2.5pt 6pt; }
.card .numeric { font-weight: 700; }
.card .method { flex: 1 1 45mm; }
.card ol { margin: 0 0 8pt; padding-left: 20pt; }
.card th, .card .note { font-size: 10.5pt; }
`;

function card(
  recipe: { name: string; method: string },
  sizes: readonly { name: string; lines: readonly RecipeLine[] }[],
  notes: Content = null,
): Html {
  const steps = methodSteps(recipe.method).map(
    (step) => html`<li>${step}</li>`,
  );
  const quantities = table({
    columns: [
      { label: 'Ingredient' },
      ...sizes.map(({ name }) => ({ label: name || 'Amount', numeric: true })),
    ],
    rows: recipeRows(sizes).map(({ name, unit, quantities }) => [
      name,
      ...quantities.map((quantity) =>
        quantity ? cardAmount(quantity, unit) : NO_FIGURE,
      ),
    ]),
  });
  return html`<article class="card">
    <h2>${recipe.name}</h2>
    <div class="parts">
      ${quantities}
      <div class="method">
        ${
          steps.length > 0 &&
          html`<ol>
            ${steps}
          </ol>`
        }
        ${notes}
      </div>
    </div>
  </article>`;
}

/** Cards to pin up at the bar. They show no costs. */
export function recipeCardsPage({
  business,
  drinks = [],
  batches = [],
  options = [],
}: RecipeCards): string {
  const drinkCards = drinks.map((drink) =>
    card(
      drink,
      drink.sizes,
      options
        .filter(
          (option) =>
            drink.optionIds.includes(option.id) &&
            drink.sizes.some((size) => appliesTo(option, size)),
        )
        .map((option) =>
          note(html`<b>${option.name}:</b> ${describeOption(option)}`),
        ),
    ),
  );
  const batchCards = batches.map((batch) =>
    card(batch, [
      {
        name: `For ${formatAmount(batch.yieldQuantity, batch.yieldUnit)}`,
        lines: batch.lines,
      },
    ]),
  );
  return printPage({
    title: 'Recipe cards',
    businessName: business.name,
    body: [drinkCards, batchCards],
    css: CARD_STYLE,
  });
}
