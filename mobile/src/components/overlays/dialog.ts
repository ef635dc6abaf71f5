import { create } from 'zustand';
import type { Tone } from '../../theme';
import type { Option } from '../option';

interface Question {
  title: string;
  message?: string;
  tone: Tone;
}

export interface OpenDialog extends Question {
  /** The first is the main one. */
  choices: readonly Option[];
  cancelLabel: string | null;
  answer: (choice: string | null) => void;
}

/** Dialogs wait their turn; the first is on screen. */
export const useDialogs = create<OpenDialog[]>(() => []);

/** Resolves to the chosen value, or to null when dismissed. */
export function choose<T extends string>({
  cancelLabel = 'Cancel',
  ...question
}: Question & {
  choices: readonly Option<T>[];
  cancelLabel?: string | null;
}): Promise<T | null> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...question,
      cancelLabel,
      answer: (choice) => {
        useDialogs.setState(
          (open) => open.filter((other) => other !== dialog),
          true,
        );
        resolve(choice as T | null);
      },
    };
    useDialogs.setState((open) => [...open, dialog], true);
  });
}

export async function confirm({
  confirmLabel,
  ...question
}: Question & {
  confirmLabel: string;
  cancelLabel?: string;
}): Promise<boolean> {
  const choices = [{ value: 'yes', label: confirmLabel }];
  return (await choose({ ...question, choices })) !== null;
}

export async function inform(question: Question): Promise<void> {
  const choices = [{ value: 'ok', label: 'OK' }];
  await choose({ ...question, choices, cancelLabel: null });
}
