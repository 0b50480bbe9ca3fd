import {createContext, useContext, useState} from 'react';

const PendingActionContext = createContext(null);

function createActionHolder() {
  let pendingAction = null;
  return {
    holdAction(action) {
      pendingAction = action;
    },
    takeAction() {
      const action = pendingAction;
      pendingAction = null;
      return action;
    },
  };
}

/**
 * Holds the action that opened the paywall. Navigation params must be serializable, and the
 * component that started the action can unmount before the purchase ends.
 */
export function PendingActionProvider({children}) {
  const [holder] = useState(createActionHolder);
  return <PendingActionContext value={holder}>{children}</PendingActionContext>;
}

/** @returns {{holdAction: (action: () => void) => void, takeAction: () => (() => void) | null}} */
export function usePendingAction() {
  return useContext(PendingActionContext);
}
