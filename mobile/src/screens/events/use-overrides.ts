import type { TimeSpan } from '@coffee-cart/core/contracts/availability';
import { STAFF_UNAVAILABLE } from '@coffee-cart/core/contracts/events';
import { useState } from 'react';
import { hasCode } from '../../api/errors';
import { SaveCancelled } from '../../components/form/use-save-form';
import { confirm } from '../../components/overlays/dialog';

export interface Overrides {
  /** Asks the owner, and remembers a yes for these people at these times. */
  ask: (
    question: { title: string; message: string },
    memberIds: string[],
    span: TimeSpan,
  ) => Promise<boolean>;
  /** Saves, asking first about anyone else whom the server finds unavailable. */
  save: <T>(
    span: TimeSpan,
    send: (overrideIds: string[]) => Promise<T>,
  ) => Promise<T>;
}

const keyOf = ({ start, end }: TimeSpan): string => `${start}/${end}`;

/** Who the owner has agreed to assign although they are unavailable. */
export function useOverrides(): Overrides {
  const [agreed] = useState(() => new Map<string, string[]>());
  const agreedFor = (span: TimeSpan): string[] => agreed.get(keyOf(span)) ?? [];

  const ask: Overrides['ask'] = async (question, memberIds, span) => {
    const yes = await confirm({
      ...question,
      tone: 'warning',
      confirmLabel: 'Assign anyway',
    });
    if (yes) agreed.set(keyOf(span), [...agreedFor(span), ...memberIds]);
    return yes;
  };

  const save: Overrides['save'] = async (span, send) => {
    try {
      return await send(agreedFor(span));
    } catch (error) {
      if (!hasCode(error, STAFF_UNAVAILABLE)) throw error;
      const question = {
        title: 'Not everyone is available',
        message: Object.values(error.fields).join('\n'),
      };
      if (!(await ask(question, Object.keys(error.fields), span)))
        throw new SaveCancelled();
      return save(span, send);
    }
  };

  return { ask, save };
}
