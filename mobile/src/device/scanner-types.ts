export type CameraProblem = 'denied' | 'unavailable';

export interface ScannerProps {
  /** Called again and again while a code is in view. */
  onCode: (text: string) => void;
  onProblem: (problem: CameraProblem) => void;
}
