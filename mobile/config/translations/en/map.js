export const map = { title: 'Map', label: 'Map' };
