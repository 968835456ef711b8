// What our code, React Navigation and MapLibre call, and Safari 15 or Chrome 87 lacks. The build
// puts this ahead of all other code. A polyfill library would add kilobytes to everyone's first screen.
type Predicate = (value: unknown, index: number, list: unknown[]) => unknown;

function at(this: ArrayLike<unknown>, index: number) {
  const whole = Math.trunc(index) || 0;
  return this[whole < 0 ? this.length + whole : whole];
}

function findLastIndex(this: unknown[], isWanted: Predicate, thisArg?: unknown) {
  let index = this.length - 1;
  while (index >= 0 && !isWanted.call(thisArg, this[index], index, this)) index -= 1;
  return index;
}

function findLast(this: unknown[], isWanted: Predicate, thisArg?: unknown) {
  return this[findLastIndex.call(this, isWanted, thisArg)];
}

const hasOwn = (object: object, key: PropertyKey) =>
  Object.prototype.hasOwnProperty.call(object, key);

function supply(owner: object, methods: object) {
  for (const [name, value] of Object.entries<unknown>({ ...methods })) {
    if (name in owner) continue;
    Object.defineProperty(owner, name, { value, writable: true, configurable: true });
  }
}

supply(Array.prototype, { at, findLast, findLastIndex });
supply(Object.getPrototypeOf(Int8Array.prototype) as object, { at, findLast, findLastIndex });
supply(String.prototype, { at });
supply(Object, { hasOwn });
