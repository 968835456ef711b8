import { test } from './support/test';
import { formTests } from './true-screens/forms';
import { queueTests } from './true-screens/queue';
import { tapTests } from './true-screens/taps';
import { checkoutTests } from './true-screens/checkout';
import { freshnessTests } from './true-screens/freshness';

test.use({ serverOptions: { command: 'serve' } });
test.describe.configure({ mode: 'parallel' });

queueTests();
tapTests();
checkoutTests();
formTests();
freshnessTests();
