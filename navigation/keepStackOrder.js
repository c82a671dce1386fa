/**
 * Makes a stack go back to a screen that is already open. By default it would move that screen to
 * the top, and a native stack that is reordered can freeze.
 */
export const keepStackOrder = (router) => ({
  getStateForAction(state, action, options) {
    const popping = { ...action, payload: { ...action.payload, pop: true } };
    return router.getStateForAction(state, action.type === 'NAVIGATE' ? popping : action, options);
  },
});
