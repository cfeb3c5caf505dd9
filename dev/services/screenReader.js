// Browsers do not disclose a screen reader.
export const screenReader = {
  isEnabled: async () => false,
};
