// A browser tab keeps running when the display sleeps.
export const keepAwake = {setActive: async () => {}};
