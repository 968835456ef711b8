export const update = {
  ready: 'A new version is ready.',
  action: 'Update',
  tooOld: 'Update the app to continue',
  kept: 'Your cart and anything not yet sent are kept on this device.',
  install:
    'Get the new version from where you installed this one. Don’t uninstall first: your cart and anything not yet sent are kept on this device.',
} as const;
