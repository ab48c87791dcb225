export { OverviewScreen as default } from '#screens/reports/OverviewScreen';
