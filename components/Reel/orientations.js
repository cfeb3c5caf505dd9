export const ORIENTATIONS = {
  landscape: {
    label: 'Wide 16:9',
    ratioLabel: '16:9',
    description: 'The whole court',
    icon: 'crop-landscape',
    aspectRatio: 16 / 9,
  },
  portrait: {
    label: 'Vertical 9:16',
    ratioLabel: '9:16',
    description: 'Follows the play',
    icon: 'crop-portrait',
    aspectRatio: 9 / 16,
  },
};
