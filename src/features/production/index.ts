export { ProductionScreen } from './screens/ProductionScreen';
