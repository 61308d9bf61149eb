export const PAYMENT_OPTIONS = ['bank_card', 'credit_card', 'meal_card', 'cash', 'other'];
export const CAFE_STATUSES = ['active', 'suspended'];
