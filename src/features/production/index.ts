export { OwnWeekCard } from './components/OwnWeekCard';
export { ProductionDetailScreen } from './screens/ProductionDetailScreen';
export { ProductionScreen } from './screens/ProductionScreen';
