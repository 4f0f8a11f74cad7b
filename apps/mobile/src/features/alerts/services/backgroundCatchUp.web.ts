/** A closed page runs nothing. */
export const backgroundCatchUp = { start: async () => {}, stop: async () => {} };
