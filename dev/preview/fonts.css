@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Nunito-Regular;
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}

@font-face {
  font-family: Nunito-Bold;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

.icon {
  font: 1.25em / 1 MaterialDesignIcons;
}
