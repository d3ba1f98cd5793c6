export { SubscriptionScreen as default } from '../src/features/bottle/SubscriptionScreen';
