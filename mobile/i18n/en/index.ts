export { common } from './common';
export { barcodes } from './barcodes';
export { fulfil } from './fulfil';
export { orders } from './orders';
export { notifications } from './notifications';
