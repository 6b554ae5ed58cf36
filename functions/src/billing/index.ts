export { redeemReceipt } from './redeemReceipt';
