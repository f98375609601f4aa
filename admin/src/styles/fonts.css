@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../../app/assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../../../app/assets/fonts/BricolageGrotesque-Medium.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../../app/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../../app/assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-ExtraBold;
  src: url('../../../app/assets/fonts/BricolageGrotesque-ExtraBold.ttf');
}
