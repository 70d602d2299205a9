// Each weight is its own family: on Android, fontWeight with a bundled font
// falls back to the system font.
export const FONT_FAMILIES = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  body: 'Nunito-Regular',
  bodyBold: 'Nunito-Bold',
};

const {regular, medium, semiBold, body, bodyBold} = FONT_FAMILIES;

export const typography = {
  display: {fontFamily: semiBold, fontSize: 34, lineHeight: 46},
  headline: {fontFamily: semiBold, fontSize: 26, lineHeight: 36},
  title: {fontFamily: semiBold, fontSize: 22, lineHeight: 30},
  header: {fontFamily: semiBold, fontSize: 18, lineHeight: 26},
  section: {fontFamily: semiBold, fontSize: 16, lineHeight: 24},
  button: {fontFamily: semiBold, fontSize: 15, lineHeight: 22},
  labelStrong: {fontFamily: semiBold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: medium, fontSize: 14, lineHeight: 20},
  labelLight: {fontFamily: regular, fontSize: 14, lineHeight: 20},
  link: {fontFamily: medium, fontSize: 13, lineHeight: 20},
  chip: {fontFamily: medium, fontSize: 12, lineHeight: 18},
  caption: {fontFamily: regular, fontSize: 11, lineHeight: 16},
  captionStrong: {fontFamily: semiBold, fontSize: 11, lineHeight: 16},
  input: {fontFamily: body, fontSize: 16, lineHeight: 22},
  body: {fontFamily: body, fontSize: 14, lineHeight: 20},
  detail: {fontFamily: body, fontSize: 13, lineHeight: 18},
  strong: {fontFamily: bodyBold},
};
