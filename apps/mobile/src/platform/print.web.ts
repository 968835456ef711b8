import { requireFullBrowser } from './full-browser';
import type * as Native from './print';

// Some browsers return from `print` before they have read the page, so it stays until the next.
let frame: HTMLIFrameElement | undefined;

export const printHtml: typeof Native.printHtml = async (html) => {
  requireFullBrowser();
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    name: 'print',
    tabIndex: -1,
    ariaHidden: 'true',
  });
  page.sandbox.add('allow-same-origin', 'allow-modals');
  // A frame that is not displayed prints blank in Firefox.
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame = page;

  await new Promise((resolve) => {
    page.addEventListener('load', resolve);
    document.body.append(page);
  });
  page.contentWindow?.print();
};
