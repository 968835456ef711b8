import type { Menu } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { menuQuery } from '../../../data/menu';
import { queryClient } from '../../../data/query-client';
import { pageData } from '../../../platform/page-data';
import { LoadingScreen } from '../../../shell/loading-screen';
import type { ScreenProps } from '../../../shell/routes';
import { useGoBack } from '../../../shell/use-go-back';
import { RestaurantMenu } from './restaurant-screen';

let unusedPageMenu = pageData?.menu;

/** The menu that came with the page is good only for the page's first screen. */
function takePageMenu(slug: string): Menu | undefined {
  const menu = unusedPageMenu?.restaurant.slug === slug.toLowerCase() ? unusedPageMenu : undefined;
  unusedPageMenu = undefined;
  return menu;
}

function keep(menu: Menu): string {
  queryClient.setQueryData(menuQuery(menu.restaurant.id).queryKey, menu);
  return menu.restaurant.id;
}

/** A restaurant's own link, which a guest can open too. */
export function LinkScreen({ route: { params } }: ScreenProps<'Link'>) {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const query = useQuery({
    queryKey: ['link', params.slug],
    queryFn: async () => keep(await api.getLinkedMenu({ params })),
    initialData() {
      const menu = takePageMenu(params.slug);
      return menu && keep(menu);
    },
    staleTime: Infinity,
    meta: { dependsOn: [] },
  });

  if (!query.data)
    return <LoadingScreen title={t('restaurant.title')} onBack={goBack} query={query} />;
  return <RestaurantMenu restaurantId={query.data} />;
}
