import { oneOf, shape } from '@food-delivery/domain/fields';
import type { Endpoint } from './endpoint';
import { out, page } from './outputs';
import { replyShapeOf } from './reply-shape';

function shapeWith(changes = {}, summary = 'Orders') {
  const line = shape({ qty: out.integer, note: out.text, kind: oneOf(['dish']), ...changes });
  const output = page(shape({ lines: out.list(line) }));
  const endpoint: Endpoint = { summary, method: 'GET', path: '/orders', access: 'anyone', output };
  return replyShapeOf([endpoint]);
}

test.each([
  ['is added', { id: out.text }],
  ['has another type', { qty: out.text }],
  ['can be null', { note: out.text.nullable() }],
  ['can be left out', { note: out.text.optional() }],
  ['has another choice', { kind: oneOf(['dish', 'fee']) }],
  ['becomes a list', { note: out.list(out.text) }],
])("a reply's shape changes when a field deep inside it %s", (_change, fields) => {
  expect(shapeWith(fields)).not.toBe(shapeWith());
});

test("a reply's shape stays when only the endpoint's wording changes", () => {
  expect(shapeWith({}, 'All orders')).toBe(shapeWith());
});
