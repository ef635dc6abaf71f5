import type { MenuFields } from '../columns/menu';
import { nameKey } from './compare';
import type { RowReport } from './report';

export type MenuRow = RowReport<MenuFields>;

export type RecipeKind = 'drink' | 'batch' | 'option';

/** The rows of one drink, batch, swap or add-on. */
export interface RecipeRows {
  name: string;
  id?: string;
  kind: RecipeKind;
  rows: [MenuRow, ...MenuRow[]];
}

/** Merged cells leave the name, and the size with it, on the first row only. */
function fillDown(row: MenuRow, above: MenuRow | undefined): void {
  const { fields } = row;
  const continues = fields.ingredient ?? fields.size;
  if (fields.name || !continues || row.hasErrorIn('name')) return;
  // A new price or yield with no size is a new recipe whose name is missing.
  if (!fields.size && (fields.price ?? fields.batchYield ?? fields.upcharge))
    return;
  fields.name = above?.fields.name;
  fields.size ??= above?.fields.size;
}

/** Recipes of different kinds may share a name, so a row's columns decide. */
function kindMarkedIn(row: MenuRow): RecipeKind | undefined {
  const has = (field: keyof MenuFields): boolean =>
    row.fields[field] !== undefined || row.hasErrorIn(field);
  if (has('batchYield')) return 'batch';
  const isDrink = has('price') || has('size');
  if (has('upcharge') || has('replaces')) {
    if (!isDrink) return 'option';
    row.fail(
      has('upcharge') ? 'upcharge' : 'replaces',
      'This is for a swap or add-on, which has no price or size. Give it a row of its own.',
    );
  }
  return isDrink ? 'drink' : undefined;
}

/** Gathers each recipe's rows, wherever they are in the file. */
export function gatherRecipes(
  rows: readonly MenuRow[],
  storedKinds: ReadonlyMap<string, RecipeKind>,
): RecipeRows[] {
  const recipes: RecipeRows[] = [];
  const byKey = new Map<string, RecipeRows>();
  const latestByName = new Map<string, RecipeRows>();

  for (const [position, row] of rows.entries()) {
    fillDown(row, rows[position - 1]);
    const { name, id } = row.fields;
    if (!name) {
      row.lacks('name', "the drink's name");
      recipes.push({ name: '', kind: 'drink', rows: [row] });
      continue;
    }
    const folded = nameKey(name);
    const kind =
      kindMarkedIn(row) ??
      latestByName.get(folded)?.kind ??
      storedKinds.get(folded) ??
      'drink';
    const key = `${kind} ${folded}`;
    const namesake = byKey.get(key);
    let recipe = id && namesake?.id ? byKey.get(`${id} ${key}`) : namesake;
    if (recipe) {
      recipe.rows.push(row);
    } else {
      recipe = { name, kind, rows: [row] };
      recipes.push(recipe);
    }
    recipe.id ??= id;
    if (id) byKey.set(`${id} ${key}`, recipe);
    byKey.set(key, recipe);
    latestByName.set(folded, recipe);
  }
  return recipes;
}

/** The one value that these rows give for a field; a second is an error. */
export function agreedValue<Key extends keyof MenuFields>(
  rows: readonly MenuRow[],
  field: Key,
): MenuFields[Key] {
  const [first, ...others] = rows.filter(
    ({ fields }) => fields[field] !== undefined,
  );
  const value = first?.fields[field];
  const spell = (each: unknown): string => nameKey(JSON.stringify(each));
  for (const row of others) {
    if (
      row.fields[field] !== value &&
      spell(row.fields[field]) !== spell(value)
    ) {
      row.fail(
        field,
        `This differs from row ${first?.shown.row} of the same recipe.`,
      );
    }
  }
  return value;
}
