// A closed browser tab runs nothing.
export const backgroundRefresh = {register: async () => {}};
