export * from './drawing';
export * from './geometry';
export * from './ink';
export * from './svg';
