/** Calls back before the next frame is painted, whenever the page has changed, scrolled or been resized. */
export function onPossibleMove(listener: () => void): () => void {
  let frame: number | undefined;
  function schedule() {
    frame ??= requestAnimationFrame(() => {
      frame = undefined;
      listener();
    });
  }

  const observer = new MutationObserver(schedule);
  const everything = { subtree: true, childList: true, attributes: true, characterData: true };
  observer.observe(document.body, everything);
  window.addEventListener('scroll', schedule, { capture: true, passive: true });
  window.addEventListener('resize', schedule);

  return () => {
    observer.disconnect();
    window.removeEventListener('scroll', schedule, { capture: true });
    window.removeEventListener('resize', schedule);
    if (frame !== undefined) cancelAnimationFrame(frame);
  };
}
