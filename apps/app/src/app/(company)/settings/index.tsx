export { SettingsScreen as default } from '#screens/shell/SettingsScreen';
