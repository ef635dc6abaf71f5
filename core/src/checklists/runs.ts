import type {
  ChecklistProgress,
  ChecklistRun,
  ChecklistSummary,
  ChecklistTemplate,
  Tick,
} from '../contracts/checklists';
import type { CalendarDate } from '../dates';
import { fold } from '../text';

type RunRecord = Pick<
  ChecklistRun,
  'templateId' | 'date' | 'kind' | 'name' | 'steps' | 'ticks'
>;

/** A run is complete when every step is ticked, by whoever ticked last. */
function toRun(record: RunRecord): ChecklistRun {
  const { templateId, date, kind, name, steps, ticks } = record;
  const made = ticks.filter((tick) => tick !== null);
  const last =
    made.length === steps.length
      ? made.sort((a, b) => a.at.localeCompare(b.at)).pop()
      : undefined;
  return {
    templateId,
    date,
    kind,
    name,
    steps,
    ticks,
    checked: ticks.map((tick) => tick !== null),
    completedBy: last?.memberId ?? null,
    completedByName: last?.memberName ?? null,
    completedAt: last?.at ?? null,
  };
}

export function blankRun(
  { id, ...template }: ChecklistTemplate,
  date: CalendarDate,
): ChecklistRun {
  const ticks = template.steps.map(() => null);
  return toRun({ ...template, templateId: id, date, ticks });
}

export const isBegun = (run: RunRecord): boolean => run.ticks.some(Boolean);

/** Ticks a step, or with null clears it. A repeat keeps the first tick. */
export function withTick(
  run: RunRecord,
  step: string,
  tick: Tick | null,
): ChecklistRun {
  const ticks = run.ticks.map((before, index) =>
    run.steps[index] === step ? tick && (before ?? tick) : before,
  );
  return toRun({ ...run, ticks });
}

/** A day's lists, opening first. One that is begun keeps its own steps. */
export function runsOn(
  date: CalendarDate,
  templates: readonly ChecklistTemplate[],
  saved: readonly RunRecord[],
): ChecklistRun[] {
  const begun = saved.filter((run) => run.date === date && isBegun(run));
  const waiting = templates.filter(
    ({ id }) => !begun.some(({ templateId }) => templateId === id),
  );
  return [
    ...begun.map(toRun),
    ...waiting.map((template) => blankRun(template, date)),
  ].sort(
    (a, b) =>
      b.kind.localeCompare(a.kind) ||
      a.name.localeCompare(b.name) ||
      a.templateId.localeCompare(b.templateId),
  );
}

export function progressOf(run: ChecklistRun): ChecklistProgress {
  const { templateId, kind, name, steps, checked } = run;
  const done = checked.filter(Boolean).length;
  return { templateId, kind, name, done, total: steps.length };
}

export function summarizeRuns(runs: readonly ChecklistRun[]): ChecklistSummary {
  const lists = runs.map(progressOf);
  return {
    done: lists.reduce((count, { done }) => count + done, 0),
    total: lists.reduce((count, { total }) => count + total, 0),
    lists,
  };
}

/** The position of the first step that repeats an earlier one, or -1. */
export function findRepeatedStep(steps: readonly string[]): number {
  const folded = steps.map(fold);
  return folded.findIndex((step, index) => folded.indexOf(step) < index);
}
