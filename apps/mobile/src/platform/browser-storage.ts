type Area = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> & {
  keys(): string[];
  /** False where the browser blocks storage, and what is written lasts only as long as the page. */
  outlivesPage: boolean;
};

const PROBE = 'storage-probe';

function inBrowser(area: Storage): Area {
  // One that holds something works, though it may be full. An empty one may refuse every write.
  if (area.length === 0) {
    area.setItem(PROBE, '');
    area.removeItem(PROBE);
  }
  return {
    getItem: (key) => area.getItem(key),
    setItem: (key, value) => area.setItem(key, value),
    removeItem: (key) => area.removeItem(key),
    keys: () => Object.keys(area),
    outlivesPage: true,
  };
}

function inMemory(): Area {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    keys: () => [...values.keys()],
    outlivesPage: false,
  };
}

/** A browser that blocks storage throws at the mention of it, and a WebView may have null there. */
function open(name: 'localStorage' | 'sessionStorage'): Area {
  try {
    return inBrowser(window[name]);
  } catch {
    return inMemory();
  }
}

export const siteStorage = open('localStorage');
export const tabStorage = open('sessionStorage');
