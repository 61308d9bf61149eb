import { InvalidArgumentError } from 'commander';

/** Makes a zod schema into a parser of commander's arguments and options. */
export const parsedBy = (schema) => (text) => {
  const { data, error } = schema.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
};
