export { getOrCreate } from '@zafral/domain/collections.js';
