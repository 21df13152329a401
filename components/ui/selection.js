export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((candidate) => candidate !== value) : [...values, value];
