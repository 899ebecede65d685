import type { Random } from './random';

export interface PrintStyle {
  paperColor: string;
  /** CSS font weight and family. */
  font: string;
  /** Multiplies the nominal line width. */
  lineScale: number;
  /** Multiplies the nominal digit size. */
  digitScale: number;
}

export function pickPrintStyle(random: Random, isField: boolean): PrintStyle {
  if (!isField) {
    const paperColor = random.pickItem(['#efe8d6', '#f3f1ea']);
    return { paperColor, font: 'bold sans-serif', lineScale: 1, digitScale: 1 };
  }
  return {
    paperColor: random.pickItem(['#efe8d6', '#f3f1ea', '#e8dab4', '#f6f6f8', '#e2dccb']),
    font: random.pickItem(['bold sans-serif', 'normal sans-serif', 'bold serif', 'bold monospace']),
    lineScale: random.getUniform(0.55, 1.7),
    digitScale: random.getUniform(0.65, 1.35),
  };
}
