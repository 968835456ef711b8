import { device } from '../../test/device';
import { showToast } from './toast';

test.each(['done', 'error', 'info'] as const)('shows a toast of the kind "%s"', (kind) => {
  showToast({ title: 'Order 12', kind });
  expect(device.toasts()).toEqual([{ title: 'Order 12', kind }]);
});
