// The design values that both the app and the server's public page draw with.
export * from './canvas-colors';
export * from './card-badges';
export * from './colors';
export * from './item-appearance';
export * from './landscape-colors';
export * from './leaf-mark';
