export const required = (column) => column.notNull();

export const primaryKey = (column) => column.primaryKey().notNull();

export const pointsTo = (target, onDelete) => (column) => column.references(target).onDelete(onDelete);

export const belongsTo = (target) => (column) => column.notNull().references(target).onDelete('cascade');
