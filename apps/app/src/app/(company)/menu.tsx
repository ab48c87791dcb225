export { MenuScreen as default } from '#screens/shell/MenuScreen';
