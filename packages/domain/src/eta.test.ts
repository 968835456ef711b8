import { estimatedArrivalAt, etaMinutes } from './eta';

const door = { lat: 14.65, lng: 121.1 };
const order = {
  timeline: { out: '2027-01-08T12:00:00Z' },
  readyBy: null,
  distanceKm: 6,
  addressSnapshot: door,
};

test('the estimate follows the rider once there is a position', () => {
  const nearlyThere = { lat: 14.655, lng: 121.1, at: '2027-01-08T12:05:00Z' };

  expect(estimatedArrivalAt(order, null)).toEqual(new Date('2027-01-08T12:20Z'));
  expect(estimatedArrivalAt(order, nearlyThere)).toEqual(new Date('2027-01-08T12:07Z'));
});

test('busy minutes are added to the prep time and the ride', () => {
  expect(etaMinutes({ prepMinutes: 20, busyMinutes: 15 }, 3)).toBe(45);
});
