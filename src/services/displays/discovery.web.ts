/** A page cannot search the network. */
export const discoverDisplays = null;
