import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Pressable } from '../../ui/pressable';
import { makeStyles, useInk } from '../../ui/theme';
import { iconSize, radius } from '../../ui/tokens';
import { useFavouriteIds, useSetFavourite } from './use-favourites';

export function FavouriteButton({
  restaurant: { id, name },
}: {
  restaurant: { id: string; name: string };
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFavourite = useFavouriteIds().includes(id);
  const setFavourite = useSetFavourite(id);
  const ink = useInk(isFavourite ? 'accent' : 'default');

  return (
    <Pressable
      role="checkbox"
      aria-label={t('home.favouriteNamed', { name })}
      aria-checked={isFavourite}
      onPress={() => setFavourite(!isFavourite)}
      style={styles.button}
    >
      <Heart aria-hidden size={iconSize.md} color={ink} fill={isFavourite ? ink : 'none'} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
