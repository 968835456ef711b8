import { storage } from '../platform/storage';

/** How one kind of thing is kept on the device. Its version is the number of its migrations, plus one. */
export interface Format<Value> {
  /** Each turns a version into the next. A released one is never changed or removed. */
  migrations?: ((older: never) => object)[];
  /** Takes in what an older build set aside. Without this, that replaces the value. */
  merge?: (own: Value, setAside: Value) => Value;
}

function parse(key: string) {
  const saved = JSON.parse(storage.get(key) ?? 'null') as { $version?: number } | null;
  if (!saved) return undefined;
  // Release 0.1.0 wrote no version. It is one field among the others, so that 0.1.0 can read on.
  const { $version: version = 1, ...value } = saved;
  return { version, value };
}

/**
 * An object on the device, which any later build can read.
 *
 * A build may also find a version later than its own, in an old tab or after a rollback. It leaves
 * that alone and carries on from what it last read, under a key of its own. The later build takes
 * that in when it next starts.
 */
export function openStored<Value extends object>(
  key: string,
  { migrations = [], merge = (_own, setAside) => setAside }: Format<Value> = {},
) {
  const ownVersion = migrations.length + 1;
  const asideKey = (version: number) => `${key}@${version}`;
  const asideKeys = Array.from({ length: ownVersion }, (_, index) => asideKey(index + 1));
  const ownKey = () => ((parse(key)?.version ?? 0) > ownVersion ? asideKey(ownVersion) : key);
  let lastKnown: Value | undefined;

  function readAt(place: string) {
    const saved = parse(place);
    const steps = saved && migrations.slice(saved.version - 1);
    return steps?.reduce((value, step) => step(value as never), saved?.value) as Value | undefined;
  }

  function read(): Value | undefined {
    const place = ownKey();
    return (lastKnown = readAt(place) ?? (place === key ? undefined : lastKnown));
  }

  function write(value: Value) {
    storage.set(ownKey(), JSON.stringify({ ...value, $version: ownVersion }));
    lastKnown = value;
  }

  for (const place of asideKeys) {
    const setAside = readAt(place);
    if (!setAside || place === ownKey()) continue;
    const own = read();
    write(own ? merge(own, setAside) : setAside);
    storage.remove(place);
  }

  return {
    read,
    write,
    /** In every version. */
    remove: () => eraseStored((place) => place.split('@')[0] === key),
    /** Hears what other tabs write. */
    onChange(listener: () => void) {
      const stops = [key, asideKey(ownVersion)].map((place) => storage.onChange(place, listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function eraseStored(isUnwanted: (key: string) => boolean): void {
  for (const key of storage.keys().filter(isUnwanted)) storage.remove(key);
}

/** One of a few known words, which needs no version: a word from another build reads as none. */
export function storedWord<const Word extends string>(key: string, words: Word[]) {
  return {
    read: () => words.find((word) => word === storage.get(key)),
    write: (word: Word) => storage.set(key, word),
    remove: () => storage.remove(key),
  };
}
