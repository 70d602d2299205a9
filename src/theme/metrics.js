export const spacing = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {sheet: 24, card: 16, control: 12, chip: 8};

export const sizes = {
  control: 52,
  controlContent: 50,
  touchTarget: 44,
  disc: 40,
};

export const shadows = {floating: '0 2px 10px rgba(4, 11, 17, 0.22)'};
