/** Drawn objects keep their colours in both themes, as photos do. */
export const ILLUSTRATION_COLORS = {
  body: '#F7F9FB',
  seam: '#C5CCD6',
  glass: '#22324A',
  trim: '#343B47',
  rack: '#4A535F',
  tyre: '#171A21',
  hub: '#B8BFCA',
  teal: '#2A8F9E',
  amber: '#FFD684',
  coral: '#F2646F',
  green: '#2DB67C',
  sky: '#B5D5EE',
  mountain: '#8FAEC8',
  grass: '#6F9070',
  road: '#7F828A',
};
