import { MAX_MENU_FILE_BYTES, menuImportEndpoints } from '@food-delivery/contract';
import { HOUR } from '../../../infra/clock';
import { withUpload } from '../../../infra/http/read-upload';
import { implement } from '../../../infra/http/routes';
import { spendTry } from '../../../infra/rate-limit';
import { loadWholeMenu } from '../whole-menu-store';
import { importMenu } from './import-menu';
import { menuCsv } from './menu-csv';

const IMPORTS = { name: 'menu-import', max: 1_000, windowSeconds: HOUR };

export const menuImportRoutes = implement(menuImportEndpoints, {
  async importMenu({ params, query, caller, request }, services) {
    await spendTry(services, IMPORTS, caller.id);
    const work = (file: Buffer) => importMenu(services, params.restaurantId, file, query);
    return withUpload({ request, caller }, work, MAX_MENU_FILE_BYTES);
  },

  async exportMenu({ params, reply }, { db }) {
    reply.header('content-disposition', 'attachment; filename="menu.csv"');
    return menuCsv(await loadWholeMenu(db, params.restaurantId));
  },
});
