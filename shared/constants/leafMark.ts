export { LEAF_MARK } from '@dayleaf/core/appearance';
