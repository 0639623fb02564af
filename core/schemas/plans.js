import { fieldsOf, freeText } from './fields.js';

const LONGEST_RECEIPT = 100_000;

export const purchaseSchema = fieldsOf({
    receipt: freeText(LONGEST_RECEIPT).min(1, 'Give the receipt.'),
});
