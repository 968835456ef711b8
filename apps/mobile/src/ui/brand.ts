/** A map pin dropping into a bowl, on a 96-unit square. The app icons are drawn from it too. */
export const brand = {
  size: 96,
  corner: 27,
  ground: '#D3361A',
  shapes: [
    {
      fill: '#FFC94D',
      path: 'M48 14a13.5 13.5 0 0 1 13.5 13.5c0 7.2-7.3 14.7-11.6 18.6a2.8 2.8 0 0 1-3.8 0C41.8 42.2 34.5 34.7 34.5 27.5A13.5 13.5 0 0 1 48 14Zm0 8.5a5 5 0 1 0 0 10 5 5 0 0 0 0-10Z',
    },
    {
      fill: '#FFF8EE',
      path: 'M21 51h54a3 3 0 0 1 3 3.3C76.8 64 70.2 72 61 75.8V78a3 3 0 0 1-3 3H38a3 3 0 0 1-3-3v-2.2C25.8 72 19.2 64 18 54.3A3 3 0 0 1 21 51Z',
    },
  ],
};
