/** The drawn landscape of each region: sky from top to horizon, ridges from far to near. */
export const landscapes = {
  north: { sky: ['#BFE3F5', '#FEF3C7'], ridges: ['#A9C9B0', '#6FA47F', '#3F7A57', '#1F4D38'] },
  center: { sky: ['#FDE7B0', '#FFF7E0'], ridges: ['#D9D08A', '#A9B665', '#6F8F47', '#3C5A2E'] },
  jerusalem: { sky: ['#FBD2B0', '#FFF1DC'], ridges: ['#C9BBA8', '#9A9C7E', '#66775A', '#36463A'] },
  south: { sky: ['#FDD89A', '#FFF4D6'], ridges: ['#EBC08A', '#D69E62', '#B4743F', '#6F4223'] },
  arava: { sky: ['#F6B3A0', '#FFE6C2'], ridges: ['#D99A8C', '#B86F63', '#8A4A47', '#4C2A33'] },
} as const;
