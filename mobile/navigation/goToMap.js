/** Leaves whatever is open for the map. */
export const goToMap = (navigation) => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
