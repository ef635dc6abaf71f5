import type { Reading } from './text-box';

const BLANK = 0;
/** The network is shy of spaces: this much belief in one is enough. */
const SPACE_BELIEF = 0.25;
/** A runner-up digit with this much belief is kept as a second reading. */
const DOUBT_BELIEF = 0.03;

/**
 * Turns the recogniser's scores (one row per slice of the line, one column per
 * character) into text. Most of its alphabet is Chinese, so only characters
 * that a Latin receipt can hold may win a slice.
 */
export function createDecoder(
  dictionary: string,
): (scores: Float32Array) => Reading {
  const alphabet = ['', ...dictionary.replace(/\n$/, '').split('\n'), ' '].map(
    (character) => character.normalize('NFKC'),
  );
  const space = alphabet.length - 1;
  const latin = [...alphabet.keys()].filter((index) =>
    /^[!-~À-ž£€¥]$/.test(alphabet[index] ?? ''),
  );

  const digits = latin.filter((index) => /\d/.test(alphabet[index] ?? ''));

  return (scores) => {
    let text = '';
    let previous = BLANK;
    let spaceBelief = 0;
    const beliefs: number[] = [];
    const doubts: { at: number; digit: string }[] = [];
    for (let row = 0; row < scores.length; row += alphabet.length) {
      const score = (index: number): number => scores[row + index] ?? 0;
      const bestOf = (indexes: number[]): number =>
        indexes.reduce((a, b) => (score(b) > score(a) ? b : a));
      const best = bestOf(latin);
      const winner = score(best) > score(BLANK) + score(space) ? best : BLANK;
      if (winner === BLANK) {
        spaceBelief += score(space);
      } else if (winner !== previous) {
        if (text && spaceBelief > SPACE_BELIEF) text += ' ';
        const rival = bestOf(digits.filter((digit) => digit !== winner));
        if (score(rival) > DOUBT_BELIEF)
          doubts.push({ at: text.length, digit: alphabet[rival] ?? '' });
        text += alphabet[winner];
        beliefs.push(score(winner));
        spaceBelief = 0;
      }
      previous = winner;
    }
    return {
      text,
      confidence:
        beliefs.reduce((a, b) => a + b, 0) / Math.max(beliefs.length, 1),
      alternatives: doubts.map(
        ({ at, digit }) => text.slice(0, at) + digit + text.slice(at + 1),
      ),
    };
  };
}
