/** One choice in a set of chips, a segmented control or a picker. */
export interface Option<T extends string = string> {
  value: T;
  label: string;
  /** A second line in a searchable picker, which is searched too. */
  detail?: string;
}
