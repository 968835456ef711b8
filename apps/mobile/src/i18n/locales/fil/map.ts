import type { map as english } from '../en/map';
import type { Translation } from './translation';

export const map: Translation<typeof english> = {
  unavailable: 'Hindi available ang mapa ngayon.',
  noStreets: 'Wala pang mga kalye. {{side}} bawat kahon.',
  copyright: 'Credits ng mapa',
  pin: 'Pin sa mapa',
  pinHint: 'I-drag o i-tap ang mapa para mailagay ang pin sa eksaktong lugar.',
  pinHintWithoutStreets:
    'Kung nasa address ka, gamitin ang lokasyon mo. Kung hindi, hanapin ang bayan at i-drag ang mapa.',
  pinMissing: 'Maghanap ng lugar, gamitin ang lokasyon mo o i-tap ang mapa',
  pinMissingWithoutMap: 'Maghanap ng lugar o gamitin ang lokasyon mo',
  withoutMap:
    'Hindi available ang mapa ngayon. I-type ang address sa ibaba, at pumili ng malapit na lugar o gamitin ang lokasyon mo.',
  pinSet: 'Naka-set na ang lokasyon',
  search: 'Maghanap ng kalye o lugar',
  searching: 'Kinukuha ang listahan ng mga lugar…',
  searchFailed: 'Hindi ma-load ang listahan ng mga lugar.',
  noResults:
    'Walang ganyang pangalan. Subukan ang malapit na kalye o landmark, saka ilipat ang pin.',
  useLocation: 'Gamitin ang lokasyon ko',
  denied: 'Naka-off ang lokasyon para sa app na ito. Maghanap na lang ng lugar.',
  noPosition: 'Hindi makita ang lokasyon mo. Maghanap na lang ng lugar.',
  tooRough:
    'Hanggang {{distance}} ang puwedeng mali ng lokasyon mo, kaya walang inilagay na pin. Maghanap ng lugar o igalaw ang mapa.',
  tooRoughToMove:
    'Hanggang {{distance}} ang puwedeng mali ng lokasyon mo, kaya hindi inilipat ang pin.',
  lineDiffers: 'Nasa {{place}} na ang pin, pero iba ang nakasulat sa address sa ibaba.',
  usePlace: 'Gamitin ito',
  zoomIn: 'I-zoom in',
  zoomOut: 'I-zoom out',
};
