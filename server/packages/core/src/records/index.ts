export * from './format-value';
export * from './parse-duration';
export * from './parse-number';
export * from './sums';
