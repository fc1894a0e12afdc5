export * from './public-board';
export * from './transfer-plan';
