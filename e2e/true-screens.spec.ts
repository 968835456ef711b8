import { test } from './support/test';
import { tapTests } from './true-screens/taps';

test.use({ serverOptions: { command: 'serve' } });
test.describe.configure({ mode: 'parallel' });

tapTests();
