import { roundTo } from '../numbers.js';

export const QUANTITY_DECIMAL_COUNT = 3;

export const computeTotalQuantity = (ratePerHa, areaHa) => roundTo(ratePerHa * areaHa, QUANTITY_DECIMAL_COUNT);
