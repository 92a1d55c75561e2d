/** The basemap's colours, beside `colors.mapLand`. */
export const mapColors = {
  water: '#BFDDF0',
  vegetation: '#D3E5BF',
  trail: '#8C7454',
} as const;
