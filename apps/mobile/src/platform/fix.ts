export interface Fix {
  lat: number;
  lng: number;
}

export type NoFix = 'denied' | 'unavailable';

/** Phones and browsers report a position in the same shape. */
export function toFix({ coords }: { coords: { latitude: number; longitude: number } }): Fix {
  return { lat: coords.latitude, lng: coords.longitude };
}
