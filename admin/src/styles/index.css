/* Colors and font families are custom properties that theme.ts sets from the app's theme. */
@import './fonts.css';
@import './base.css';
@import './layout.css';
@import './controls.css';
@import './surfaces.css';
@import './itemEditor.css';
@import './pages.css';
@import './signIn.css';
