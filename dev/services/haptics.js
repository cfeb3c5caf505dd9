const playNothing = async () => {};

export const haptics = {
  playSelection: playNothing,
  playImpact: playNothing,
  playSuccess: playNothing,
  playWarning: playNothing,
};
