// Part of the development bundle only. It polls, because the page's security policy, which is the
// release's own, allows no connection to another port.
const POLL_MS = 500;

let loadedVersion: string | null | undefined;

async function reloadIfRebuilt() {
  const { ok, headers } = await fetch('/app/index.html', { method: 'HEAD', cache: 'no-store' });
  if (!ok) return;
  loadedVersion ??= headers.get('etag');
  if (headers.get('etag') !== loadedVersion) location.reload();
}

// A request fails while the server restarts.
const poll = () => void reloadIfRebuilt().catch(() => undefined);
poll();
setInterval(poll, POLL_MS);
