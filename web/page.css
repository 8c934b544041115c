@font-face { font-family: 'Roboto-Regular'; src: url('../assets/fonts/Roboto-Regular.ttf'); font-display: swap; }
@font-face { font-family: 'Roboto-Medium'; src: url('../assets/fonts/Roboto-Medium.ttf'); font-display: swap; }
@font-face { font-family: 'RobotoCondensed-Bold'; src: url('../assets/fonts/RobotoCondensed-Bold.ttf'); font-display: swap; }
@font-face { font-family: 'RobotoCondensed-Medium'; src: url('../assets/fonts/RobotoCondensed-Medium.ttf'); font-display: swap; }
@font-face { font-family: 'RobotoSlab-Medium'; src: url('../assets/fonts/RobotoSlab-Medium.ttf'); font-display: swap; }
@font-face { font-family: 'RobotoMono-Regular'; src: url('../assets/fonts/RobotoMono-Regular.ttf'); font-display: swap; }
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html, body, #root { height: 100%; margin: 0; }
body { overflow: hidden; overscroll-behavior: none; color-scheme: light dark; background: Canvas; }
#root { display: flex; flex-direction: column; }
