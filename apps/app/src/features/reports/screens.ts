export { CurrentHeadlines } from './Headlines';
export { OverviewScreen } from './OverviewScreen';
