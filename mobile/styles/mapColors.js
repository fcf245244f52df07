// Pins look the same in both themes.
export const MAP_COLORS = {
  pinRim: '#FFFFFF',
  pinShadow: 'rgba(20, 33, 27, 0.3)',
  home: '#41606D',
  position: '#2B7FFF',
  positionHalo: 'rgba(43, 127, 255, 0.2)',
};

/** Each has a contrast of at least 4.5:1 with the white icon on it. */
export const PIN_COLOR_BY_TYPE = {
  find: '#087A55',
  garden: '#3F7D20',
  fridge: '#1B62C9',
  free_library: '#8244C4',
  free_store: '#C2255C',
  shelf: '#B45309',
};
