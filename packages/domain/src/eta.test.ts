import { estimatedArrivalAt, etaMinutes } from './eta';

const at = (time: string) => new Date(`2027-01-08T${time}Z`);
const door = { lat: 14.65, lng: 121.1 };
const order = {
  fulfilment: 'delivery' as const,
  timeline: { out: '2027-01-08T12:00:00Z' },
  readyBy: null,
  distanceKm: 6,
  addressSnapshot: door,
};

test('the estimate follows the rider once there is a position', () => {
  const nearlyThere = { lat: 14.655, lng: 121.1, at: '2027-01-08T12:05:00Z' };

  expect(estimatedArrivalAt(order, null, at('12:05'))).toEqual(new Date('2027-01-08T12:20Z'));
  expect(estimatedArrivalAt(order, nearlyThere, at('12:05'))).toEqual(
    new Date('2027-01-08T12:07Z'),
  );
});

const waiting = { ...order, distanceKm: 3, timeline: { ready: '2027-01-08T12:00:00Z' } };
const cooking = { ...waiting, timeline: {}, readyBy: '2027-01-08T12:00:00Z' };

test.each([
  ['not yet accepted', { ...cooking, readyBy: null }, '11:50', null],
  ['cooking', cooking, '11:50', at('12:10')],
  ['cooking past its time', cooking, '12:04', at('12:14')],
  ['waiting for a rider for 7 minutes', waiting, '12:07', at('12:17')],
  ['waiting for longer than its ride', waiting, '12:11', 'overdue'],
  ['on the road, a little late', order, '12:24', at('12:20')],
  ['on the road, very late', order, '12:26', 'overdue'],
  ['cooking for pickup', { ...cooking, fulfilment: 'pickup' }, '11:50', at('12:00')],
  ['late for pickup', { ...cooking, fulfilment: 'pickup' }, '12:01', 'overdue'],
])('the estimate of an order that is %s', (_what, timed, now, arrival) => {
  expect(estimatedArrivalAt(timed, null, at(now))).toEqual(arrival);
});

test('busy minutes are added to the prep time and the ride', () => {
  expect(etaMinutes({ prepMinutes: 20, busyMinutes: 15 }, 3)).toBe(45);
});
