/** The five modes, in the order of the matrix. Each is also a property of the atlas's sequences. */
export const MODES = ['pointwise', 'uniform', 'ae', 'measure', 'lp'] as const;

export type Mode = (typeof MODES)[number];

/** The sequences whose every number has a closed form. */
export const BUILT_IN_IDS = [
  'power',
  'spike',
  'typewriter',
  'tent',
  'custom',
  'alternating',
  'escape',
  'flat',
] as const;

export type BuiltInId = (typeof BUILT_IN_IDS)[number];

export const SEQUENCE_IDS = [...BUILT_IN_IDS, 'typed'] as const;

export type SequenceId = (typeof SEQUENCE_IDS)[number];
