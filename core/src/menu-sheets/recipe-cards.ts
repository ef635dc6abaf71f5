import type { BusinessProfile } from '../contracts/account';
import type {
  Batch,
  MenuItem,
  MenuOption,
  RecipeLine,
} from '../contracts/menu';
import { describeOption, methodSteps, recipeRows } from '../costing';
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
  drinks: readonly MenuItem[];
  batches: readonly Batch[];
  options: readonly MenuOption[];
}

const CARD_STYLE = `
.card { break-inside: avoid; margin-bottom: 12pt; padding: 12pt 14pt; border: 1pt solid; border-radius: 8pt; font-size: 14pt; }
.card h2 { margin-top: 0; font-size: 19pt; }
.card th, .card .note { font-size: 11pt; }
.card .numeric { font-weight: 700; }
.card ol { margin: 8pt 0 0; padding-left: 22pt; }
`;

function card(
  recipe: { name: string; method: string },
  sizes: readonly { name: string; lines: readonly RecipeLine[] }[],
  notes: Content = null,
): Html {
  const steps = methodSteps(recipe.method);
  return html`<article class="card">
    <h2>${recipe.name}</h2>
    ${table({
      columns: [
        { label: 'Ingredient' },
        ...sizes.map(({ name }) => ({
          label: name || 'Amount',
          numeric: true,
        })),
      ],
      rows: recipeRows(sizes).map(({ name, unit, quantities }) => [
        name,
        ...quantities.map((quantity) =>
          quantity ? formatAmount(quantity, unit) : NO_FIGURE,
        ),
      ]),
    })}
    ${
      steps.length > 0 &&
      html`<ol>
        ${steps.map((step) => html`<li>${step}</li>`)}
      </ol>`
    }
    ${notes}
  </article>`;
}

/** Cards to pin up at the bar. They show no costs. */
export function recipeCardsPage({
  business,
  drinks,
  batches,
  options,
}: RecipeCards): string {
  const drinkCards = drinks.map((drink) =>
    card(
      drink,
      drink.sizes,
      options
        .filter(({ id }) => drink.optionIds.includes(id))
        .map((option) => note(`${option.name}: ${describeOption(option)}`)),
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
