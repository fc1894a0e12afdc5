export * from './permissions';
export * from './request-limits';
export * from './retrospective-period';
