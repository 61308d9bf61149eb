export const CATEGORY_ICONS = {
  coffee: 'coffee',
  turkish_coffee: 'coffee-outline',
  dessert: 'cupcake',
  breakfast: 'egg-fried',
};
