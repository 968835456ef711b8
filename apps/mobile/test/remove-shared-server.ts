export default async function removeSharedServers() {
  await Promise.all(globalThis.sharedServers.map((server) => server.remove()));
}
