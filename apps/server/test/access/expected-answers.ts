import { type CallerName, CALLERS } from './cast';

// Written from the rules in docs/security.md. Nothing here may be derived from an endpoint's
// `access`, or a wrong rule would agree with itself.
//
// The order in question is the customer's, and once it has a rider that is `rider`.
// prettier-ignore
const TABLE: [answers: string, names: string][] = [
  // anonymous | customer, other | staff | rider, other, kitchen too | removed | owner, other | deleted | expired
  ['ok  | ok  ok  | ok  | ok  ok  ok  | ok  | ok  ok  | ok  | ok ',
    `getHealth getReadiness getServerInfo signUp signIn refreshSession signOut resetPassword
     resetByLink listRestaurants getRestaurant getMenu getLinkedMenu getPhoto getPlaces
     getPlacesVersion getStreetTile getInvite signInAsSample`],
  ['ok  | ok  ok  | ok  | ok  ok  ok  | ok  | ok  ok  | 401 | 401',
    'topic:restaurant topic:invites topic:town topic:dishes'],
  ['ok  | ok  ok  | ok  | ok  ok  ok  | ok  | ok  ok  | 401 | 401', 'useEmailCode getMapStyle'],
  ['401 | 401 401 | 401 | 401 401 401 | 401 | 401 401 | 401 | 401', 'reportPayment getTomTomTile'],

  ['401 | ok  ok  | ok  | ok  ok  ok  | ok  | ok  ok  | 401 | 401',
    `getMe updateMe deleteMe setPassword downloadMyData registerDevice listAddresses createAddress
     listFavourites addFavourite removeFavourite quoteCart placeOrder listMyOrders getMapCopyright
     listMyDeliveries listUsedUpPromotions`],
  ['401 | ok  404 | 404 | 404 404 404 | 404 | 404 404 | 401 | 401', 'updateAddress deleteAddress'],
  ['401 | ok  403 | 403 | 403 403 403 | 403 | 403 403 | 401 | 401', 'joinStaff'],
  ['401 | 403 403 | 403 | 403 403 403 | 403 | ok  ok  | 401 | 401', 'createRestaurant uploadPhoto'],

  ['401 | 403 403 | ok  | ok  ok  ok  | 403 | ok  403 | 401 | 401', 'listCashHolders listShortfalls'],
  ['401 | 403 403 | 403 | ok  ok  ok  | 403 | ok  403 | 401 | 401', 'topic:offers'],
  ['401 | 403 403 | ok  | 403 403 ok  | 403 | ok  403 | 401 | 401',
    `listBoardOrders searchOrders getKitchen pauseRestaurant setBusy setItemAvailability listRiders
     sendSampleOrder topic:board`],
  ['401 | 403 403 | 403 | 403 403 403 | 403 | ok  403 | 401 | 401',
    `updateRestaurant createCategory renameCategory deleteCategory sortCategories sortItems
     createItem updateItem deleteItem importMenu exportMenu listPromotions createPromotion
     updatePromotion listStaff inviteStaff updateStaff removeStaff getReport getReportCsv
     getIdDiscountCsv listHandovers confirmHandover listBlocks blockCustomer unblockCustomer
     getPaymentAccounts setPaymentAccounts listClaimsToSettle recordRefund recordNoMoney
     recordArrival settleShortfall correctHandover listOrdersToSettle listReferenceUses getLedger
     getLedgerCsv getClosing
     topic:owner`],

  ['401 | ok  404 | ok  | ok  404 ok  | 404 | ok  404 | 401 | 401', 'getOrder'],
  ['401 | ok  404 | ok  | ok  ok  ok  | 404 | ok  404 | 401 | 401', 'getOrder:offered'],
  ['401 | ok  404 | ok  | 404 404 ok  | 404 | ok  404 | 401 | 401', 'getOrder:new'],
  ['401 | ok  404 | ok  | ok  403 ok  | 404 | ok  404 | 401 | 401', 'getRiderLocation'],
  ['401 | ok  404 | ok  | 403 403 ok  | 404 | ok  404 | 401 | 401', 'topic:rider'],
  ['401 | 403 404 | ok  | 403 403 ok  | 404 | ok  404 | 401 | 401',
    `listOrderEvents acceptOrder rejectOrder delayOrder prepareOrder readyOrder recordReceipt
     confirmClaim refuseClaim answerRoadReport collectBalance`],
  ['401 | 403 404 | ok  | ok  403 ok  | 404 | ok  404 | 401 | 401', 'assignOrder'],
  ['401 | 403 404 | ok  | ok  403 403 | 404 | ok  404 | 401 | 401',
    'dispatchOrder deliverOrder checkId failDelivery'],
  ['401 | 403 404 | 403 | ok  403 403 | 404 | 403 404 | 401 | 401', 'shareLocation'],
  ['401 | 403 404 | 403 | 403 403 403 | 404 | ok  404 | 401 | 401',
    'voidOrder decideRefund settleStrayCash writeOffBalance refundOrder'],
  ['401 | ok  404 | 403 | 403 403 403 | 404 | ok  404 | 401 | 401', 'getOrderMoney'],
  ['401 | ok  404 | 403 | 403 403 403 | 404 | 403 404 | 401 | 401',
    'cancelOrder rateOrder setRefundAccount getTransfer:claimed claimPayment:late'],
  ['401 | 409 404 | ok  | 403 403 ok  | 404 | ok  404 | 401 | 401', 'cancelOrder:accepted'],

  // Until it is paid or a transfer is claimed, an order does not exist for the restaurant.
  ['401 | ok  404 | 404 | 404 404 404 | 404 | 404 404 | 401 | 401',
    'payOrder switchToCash claimPayment getTransfer getTransferQr getOrder:unpaid'],
  ['401 | 403 403 | 403 | 403 403 403 | 403 | 400 403 | 401 | 401', 'blockCustomer:unpaid'],

  ['401 | ok  403 | 403 | 403 403 403 | 403 | 403 403 | 401 | 401', 'topic:user'],
];

/** A row is an endpoint, `endpoint:situation` or `topic:name`. An answer is `ok` or a status. */
export const EXPECTED = TABLE.flatMap(([line, names]) => {
  const cells = line.split(/[\s|]+/);
  const answers = Object.fromEntries(CALLERS.map((caller, at) => [caller, cells[at]]));
  return names.split(/\s+/).map((row) => ({ row, answers: answers as Record<CallerName, string> }));
});

export const admittedTo = (answers: Record<CallerName, string>) =>
  CALLERS.filter((caller) => answers[caller] === 'ok');
