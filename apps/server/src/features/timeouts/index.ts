export { expiryRoutine } from './expire-orders';
