import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/**
 * A browser's Back restores the stack as it was. The router refuses one from before a sign-in, when
 * other screens existed, and only the address would change. This restores the screens that remain.
 */
export function restoringAcrossSignIn<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      if (next || action.type !== 'RESET') return next;
      const { routes = [] } = (action.payload ?? {}) as Partial<State>;
      const remaining = routes.filter(({ name }) => state.routeNames.includes(name));
      const reset = { ...action, payload: { routes: remaining } };
      return router.getStateForAction(state, reset, options);
    },
  };
}
