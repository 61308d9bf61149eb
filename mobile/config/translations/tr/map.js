export const map = { title: 'Harita', label: 'Harita' };
