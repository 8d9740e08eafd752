import { PremiumGate } from '../../components/premium/PremiumGate';
import { ReviewQueuePage } from '../../components/review/ReviewQueuePage';

export function ReviewQueueScreen() {
  return (
    <PremiumGate>
      <ReviewQueuePage />
    </PremiumGate>
  );
}
