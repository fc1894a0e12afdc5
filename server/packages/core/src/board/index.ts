export * from './canvas-layout';
export * from './element-tree';
export * from './free-position';
export * from './geometry';
export { getConnectorPath, MIND_NODE_METRICS } from './mind-map-layout';
export * from './table-layout';
export * from './types';
export { estimateLineCount } from './text-metrics';
