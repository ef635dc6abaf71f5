export interface Reading {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** The text again for each doubtful character, with a digit in its place. */
  alternatives: string[];
}

/** A run of text on the upright page, in pixels. */
export interface TextBox extends Reading {
  /** The centre. */
  x: number;
  y: number;
  /** Along the text and across it. */
  width: number;
  height: number;
  /** How far the text falls for each pixel to the right. */
  slope: number;
}
