export const toSnakeCase = name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

export const toCamelCase = name =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
