// One lazy entry for all these screens: Metro loads whatever two entries share with the first page.
export { Review } from '../admin/Review';
export { ReviewApplication } from '../admin/ReviewApplication';
export { Business } from './Business';
export { CafeEditor } from './CafeEditor';
export { OfferEditor } from './OfferEditor';
