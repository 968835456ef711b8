export interface Fix {
  lat: number;
  lng: number;
}

export type NoFix = 'denied' | 'unavailable';

/** Phones and browsers report a position in the same shape. */
export function toFix({ coords }: { coords: { latitude: number; longitude: number } }): Fix {
  return { lat: coords.latitude, lng: coords.longitude };
}

export interface MeasuredFix extends Fix {
  /** Metres by which it may be off. */
  accuracy: number;
}

/** A device that does not say how good its fix is gets the benefit of the doubt. */
export function toMeasuredFix(position: {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}): MeasuredFix {
  return { ...toFix(position), accuracy: position.coords.accuracy ?? 0 };
}
