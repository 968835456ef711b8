export { forgetHandoverNotes, holdsCash, listHolders, sumCash } from './cash-store';
export { followCash } from './follow-cash';
export { confirmHandover } from './hand-over';
export { cashRoutes } from './routes';
