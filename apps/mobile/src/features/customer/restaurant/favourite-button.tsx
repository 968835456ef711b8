import { useTranslation } from 'react-i18next';
import { HeartToggle } from '../../../ui/heart-toggle';
import { useFavouriteIds, useSetFavourite } from './use-favourites';

export function FavouriteButton({
  restaurant: { id, name },
}: {
  restaurant: { id: string; name: string };
}) {
  const { t } = useTranslation();
  const isFavourite = useFavouriteIds().includes(id);
  const setFavourite = useSetFavourite(id);

  return (
    <HeartToggle
      label={t('home.favouriteNamed', { name })}
      isChecked={isFavourite}
      onChange={setFavourite}
    />
  );
}
