export {
  forgetClaimDetails,
  hasUnsettledClaims,
  insertClaim,
  isReferenceUsed,
  listClaims,
  listUnsettledClaims,
  moveClaims,
  findClaim,
  saveRefundAccount,
} from './claim-store';
export { followClaims } from './follow-claims';
