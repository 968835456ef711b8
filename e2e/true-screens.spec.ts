import { PLAIN_SERVER, test } from './support/test';
import { lostReplyTests } from './true-screens/lost-replies';
import { newerChangeTests } from './true-screens/newer-changes';
import { pinTests } from './true-screens/pins';
import { promotionTests } from './true-screens/promotions';
import { queueTests } from './true-screens/queue';
import { tapTests } from './true-screens/taps';
import { checkoutTests } from './true-screens/checkout';
import { freshnessTests } from './true-screens/freshness';

test.use({ serverOptions: PLAIN_SERVER });
test.describe.configure({ mode: 'parallel' });

queueTests();
tapTests();
checkoutTests();
lostReplyTests();
newerChangeTests();
promotionTests();
pinTests();
freshnessTests();
