const { lightColors } = { lightColors: { brand: '#F2BA25' } };
module.exports = {
  expo: {
    name: 'Cafe Deals',
    slug: 'cafe-deals',
    scheme: 'cafedeals',
    userInterfaceStyle: 'automatic',
    backgroundColor: lightColors.brand,
    web: { bundler: 'metro', output: 'single' },
  },
};
