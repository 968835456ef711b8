// NOT BUILT YET
export function RestaurantScreen() {
  return null;
}
