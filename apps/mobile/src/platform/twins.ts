/* eslint-disable @typescript-eslint/consistent-type-imports -- whole modules are compared */
// The compiler follows `./x` to the phone's module only. This makes it check that each web twin
// exports everything that the phone's does. Nothing imports it, and a new twin belongs in the list.
type Twin<Native, Web extends Native> = Web;

export type Twins = [
  Twin<typeof import('./builds'), typeof import('./builds.web')>,
  Twin<typeof import('./connectivity'), typeof import('./connectivity.web')>,
  Twin<typeof import('./device-language'), typeof import('./device-language.web')>,
  Twin<typeof import('./exclusive'), typeof import('./exclusive.web')>,
  Twin<typeof import('./files'), typeof import('./files.web')>,
  Twin<typeof import('./in-app-browser'), typeof import('./in-app-browser.web')>,
  Twin<typeof import('./keep-awake'), typeof import('./keep-awake.web')>,
  Twin<typeof import('./large-storage'), typeof import('./large-storage.web')>,
  Twin<typeof import('./layout-changes'), typeof import('./layout-changes.web')>,
  Twin<typeof import('./payment-page'), typeof import('./payment-page.web')>,
  Twin<typeof import('./list-cell'), typeof import('./list-cell.web')>,
  Twin<typeof import('./location'), typeof import('./location.web')>,
  Twin<typeof import('./location-sharing'), typeof import('./location-sharing.web')>,
  Twin<typeof import('./map'), typeof import('./map.web')>,
  Twin<typeof import('./notifications'), typeof import('./notifications.web')>,
  Twin<typeof import('./offline-shell'), typeof import('./offline-shell.web')>,
  Twin<typeof import('./page-data'), typeof import('./page-data.web')>,
  Twin<typeof import('./photos'), typeof import('./photos.web')>,
  Twin<typeof import('./print'), typeof import('./print.web')>,
  Twin<typeof import('./secrets'), typeof import('./secrets.web')>,
  Twin<typeof import('./server-url'), typeof import('./server-url.web')>,
  Twin<typeof import('./session-mark'), typeof import('./session-mark.web')>,
  Twin<typeof import('./share'), typeof import('./share.web')>,
  Twin<typeof import('./sound'), typeof import('./sound.web')>,
  Twin<typeof import('./start-app'), typeof import('./start-app.web')>,
  Twin<typeof import('./storage'), typeof import('./storage.web')>,
  Twin<typeof import('./system-toast'), typeof import('./system-toast.web')>,
];
