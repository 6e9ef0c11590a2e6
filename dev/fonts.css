@font-face {
  font-family: 'Onest-Regular';
  src: url('../src/assets/fonts/Onest-Regular.ttf');
}

@font-face {
  font-family: 'Onest-Medium';
  src: url('../src/assets/fonts/Onest-Medium.ttf');
}

@font-face {
  font-family: 'Onest-SemiBold';
  src: url('../src/assets/fonts/Onest-SemiBold.ttf');
}

@font-face {
  font-family: 'Onest-Bold';
  src: url('../src/assets/fonts/Onest-Bold.ttf');
}
