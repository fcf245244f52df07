/** Every scene runs from its start on each device, and is pictured in each of its `colorSchemes`. */
export const DEVICES = [
  { locale: 'en', width: 390, fontScale: 1, colorSchemes: ['light', 'dark'] },
  { locale: 'es', width: 320, fontScale: 2, colorSchemes: ['light'] },
];
