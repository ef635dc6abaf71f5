import type { ImportQuestion } from '@coffee-cart/core/contracts/imports';

interface Question<V extends string> {
  id: string;
  text: string;
  options: { value: V; label: string }[];
  /** Stands until the owner answers otherwise. */
  assumed?: V;
}

/** Records a question for the preview and gives its answer, if there is one. */
export type Ask = <V extends string>(question: Question<V>) => V | undefined;

export function collectQuestions(answers: Record<string, string> = {}): {
  ask: Ask;
  questions: ImportQuestion[];
} {
  const questions: ImportQuestion[] = [];
  const ask: Ask = ({ assumed, ...question }) => {
    const chosen = question.options.find(
      ({ value }) => value === answers[question.id],
    );
    const answer = chosen?.value ?? assumed;
    questions.push({ ...question, answer: answer ?? null });
    return answer;
  };
  return { ask, questions };
}
