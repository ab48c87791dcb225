export { OpeningScreen as default } from '#screens/compensation/opening/OpeningScreen';
