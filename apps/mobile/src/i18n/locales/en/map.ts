export const map = {
  unavailable: 'The map isn’t available right now.',
  noStreets: 'No street map yet. A square is {{side}}.',
  copyright: 'Map credits',
  pin: 'Pin on the map',
  pinHint: 'Drag the map, or tap it, to put the pin on the exact spot.',
  pinHintWithoutStreets:
    'If you are at the address, use your location. Otherwise search for the town and drag the map.',
  pinMissing: 'Search for a place, use your location or tap the map',
  pinMissingWithoutMap: 'Search for a place or use your location',
  withoutMap:
    'The map isn’t available right now. Type the address below, and pick a nearby place or use your location.',
  pinSet: 'Location set',
  search: 'Search for a street or place',
  searching: 'Getting the list of places…',
  searchFailed: 'The list of places couldn’t be loaded.',
  noResults: 'Nothing by that name. Try a nearby street or landmark, then move the pin.',
  useLocation: 'Use my location',
  denied: 'Location is turned off for this app. Search for a place instead.',
  noPosition: 'Your location couldn’t be found. Search for a place instead.',
  tooRough:
    'Your device only knows where you are to within {{distance}}, so no pin was set. Search for a place or move the map.',
  tooRoughToMove:
    'Your device only knows where you are to within {{distance}}, so the pin was not moved.',
  lineDiffers: 'The pin is now at {{place}}, which the address below doesn’t name.',
  usePlace: 'Use this place',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
} as const;
