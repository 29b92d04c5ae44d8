export { ReviewQueueScreen } from './screens/ReviewQueueScreen';
export { LogDetailScreen } from './screens/LogDetailScreen';
export { useReviewFilter } from './hooks/useReviewFilter';
