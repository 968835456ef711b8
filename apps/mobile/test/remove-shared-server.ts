export default function removeSharedServer() {
  return globalThis.sharedServer.remove();
}
